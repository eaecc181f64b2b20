import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useScopedAudio} from '../../../hooks/useScopedAudio';
import {useTrigger} from './useTrigger';

/** `playSound(playAudio)` calls `playAudio(audioService)`. A failure does not interrupt the game. */
export const useGameAudio = isPaused => {
  const audio = useScopedAudio();
  // Unlike the mutation's own error, this one persists while the next sound starts.
  const [playbackError, setPlaybackError] = useState(null);
  const {mutate: playSound} = useMutation({
    mutationFn: playAudio => playAudio(audio),
    onSettled: (_, error) => setPlaybackError(error),
  });
  useTrigger(isPaused, () => audio.stopPlayback());
  return {playSound, playbackError};
};
