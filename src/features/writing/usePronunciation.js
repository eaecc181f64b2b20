import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {toNumberedSyllable} from '../../domain/pinyin';
import {useScopedAudio} from '../../hooks/useScopedAudio';
import {scoreSpeech} from '../../services/api/speech';
import {MICROPHONE_DENIED_CODE} from '../../services/audio/recorderService';
import {useServices} from '../../services/ServicesContext';

/** Records `syllable` and has the server score it. No callback runs after unmount. */
export const usePronunciation = (syllable, {onScored, onDenied}) => {
  const {apiClient, recorder} = useServices();
  const audio = useScopedAudio();
  const [levels, setLevels] = useState([]);

  const recording = useMutation({
    mutationFn: async () => {
      await audio.stopPlayback();
      return recorder.recordClip(level =>
        setLevels(previousLevels => [...previousLevels, level]),
      );
    },
  });
  const scoring = useMutation({
    mutationFn: clip =>
      scoreSpeech(apiClient, {
        audio: clip.filePart,
        expectedPinyin: toNumberedSyllable(syllable),
      }),
  });

  useEffect(
    () => () => {
      recorder.discardClip();
    },
    [recorder],
  );

  const submitClip = clip =>
    scoring.mutate(clip, {onSuccess: ({score}) => onScored(score)});

  const startRecording = () => {
    setLevels([]);
    scoring.reset();
    recording.mutate(undefined, {
      onSuccess: submitClip,
      onError: error => {
        if (error.code === MICROPHONE_DENIED_CODE) {
          recording.reset();
          onDenied();
        }
      },
    });
  };

  return {
    levels,
    isRecording: recording.isPending,
    isScoring: scoring.isPending,
    clip: recording.data,
    response: scoring.data,
    error: recording.error ?? scoring.error,
    startRecording,
    stopRecording: recorder.stopRecording,
    resubmitClip: () => submitClip(recording.data),
  };
};
