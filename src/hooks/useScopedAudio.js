import {useEffect} from 'react';
import {useServices} from '../services/ServicesContext';

/** Returns the audio service, and stops its playback when the component unmounts. */
export const useScopedAudio = () => {
  const {audio} = useServices();
  useEffect(
    () => () => {
      audio.stopPlayback();
    },
    [audio],
  );
  return audio;
};
