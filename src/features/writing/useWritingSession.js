import {useQuery} from '@tanstack/react-query';
import {useId, useState} from 'react';
import {
  recordPronunciationScore,
  recordWritingAttempt,
} from '../../db/writingAttempts';
import {buildWritingQueue} from '../../db/writingCharacters';
import {useAccount} from '../../hooks/useAccount';
import {useLocalMutation} from '../../hooks/useLocalMutation';

/** Runs a writing session. `results[index]` is `{character, attempt, xp}`, once that character is saved. */
export const useWritingSession = cardId => {
  const {database} = useAccount();
  const queueQuery = useQuery({
    queryKey: ['writingSession', useId()],
    queryFn: () => buildWritingQueue(database, {cardId, now: Date.now()}),
    staleTime: 'static',
    gcTime: 0,
  });
  const [index, setIndex] = useState(0);
  const [results, setResults] = useState([]);
  const character = queueQuery.data?.characters[index];

  const attemptMutation = useLocalMutation(
    (_, strokeErrors) =>
      recordWritingAttempt(database, {
        char: character.char,
        strokeErrors,
        now: Date.now(),
      }),
    {
      shouldSync: false,
      onSuccess: saved =>
        setResults([...results.slice(0, index), {character, ...saved}]),
    },
  );
  const scoreMutation = useLocalMutation(
    (_, {attempt, score}) => recordPronunciationScore(database, attempt, score),
    {
      shouldSync: false,
      onSuccess: attempt =>
        setResults(previousResults =>
          previousResults.map(result =>
            result.attempt.id === attempt.id ? {...result, attempt} : result,
          ),
        ),
    },
  );

  return {
    queueQuery,
    index,
    character,
    results,
    hasSaveFailed: attemptMutation.isError,
    saveAttempt: attemptMutation.mutate,
    saveScore: score =>
      scoreMutation.mutate({attempt: results[index].attempt, score}),
    advanceCharacter: () => setIndex(index + 1),
  };
};
