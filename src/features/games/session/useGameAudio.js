import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useServices} from '../../../services/ServicesContext';
import {useTrigger} from './useTrigger';

/** `playSound(playAudio)` calls `playAudio(audioService)`. A failure does not interrupt the game. */
export const useGameAudio = isPaused => {
  const {audio} = useServices();
  // Unlike the mutation's own error, this one persists while the next sound starts.
  const [playbackError, setPlaybackError] = useState(null);
  const {mutate: playSound} = useMutation({
    mutationFn: playAudio => playAudio(audio),
    onSettled: (_, error) => setPlaybackError(error),
  });
  useTrigger(isPaused, () => audio.stopPlayback());
  useEffect(
    () => () => {
      audio.stopPlayback();
    },
    [audio],
  );
  return {playSound, playbackError};
};
