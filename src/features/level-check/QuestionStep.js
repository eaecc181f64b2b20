import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useId, useState} from 'react';
import Dialog from '../../components/Dialog';
import ProgressHeader from '../../components/ProgressHeader';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {getNextQuestion} from '../../db/levelCheck';
import {QUESTION_COUNT} from '../../domain/levelCheck';
import {useAccount} from '../../hooks/useAccount';
import {useBackButton} from '../../hooks/useBackButton';
import Question from './Question';
import strings from './strings';

const QuestionStep = ({lang, answers, onAnswer, onQuit}) => {
  const {database} = useAccount();
  const [isConfirmingQuit, setIsConfirmingQuit] = useState(false);
  const questionQuery = useQuery({
    queryKey: ['levelQuestion', useId(), answers.length],
    queryFn: () => getNextQuestion(database, {lang, answers}),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
  const requestQuit =
    answers.length > 0 ? () => setIsConfirmingQuit(true) : onQuit;
  useBackButton(true, requestQuit);

  const submitOutcome = outcome => {
    // The answered question stays on screen until the next one has loaded.
    if (!questionQuery.isPlaceholderData) {
      const {entry, level} = questionQuery.data;
      onAnswer({entryId: entry.id, level, outcome});
    }
  };

  return (
    <Screen
      header={
        <ProgressHeader
          count={questionQuery.data?.index ?? 0}
          totalCount={QUESTION_COUNT}
          onClose={requestQuit}
        />
      }>
      <QueryView
        query={questionQuery}
        skeletonHeights={['45%', 56, 56, 56, 56]}>
        {question => (
          <Question
            key={question.entry.id}
            question={question}
            onAnswer={submitOutcome}
          />
        )}
      </QueryView>
      {isConfirmingQuit && (
        <Dialog
          title={strings.quitTitle}
          message={strings.quitMessage}
          action={{label: strings.quit, variant: 'danger', onPress: onQuit}}
          dismissLabel={strings.resume}
          onDismiss={() => setIsConfirmingQuit(false)}
        />
      )}
    </Screen>
  );
};

export default QuestionStep;
