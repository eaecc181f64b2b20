import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import ProgressHeader from '../../components/ProgressHeader';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import StateMessage from '../../components/StateMessage';
import sharedStrings from '../../components/strings';
import {useBackButton} from '../../hooks/useBackButton';
import {useSyncAfterSession} from '../../hooks/useSyncAfterSession';
import PronunciationStep from './PronunciationStep';
import strings from './strings';
import TracingStep from './TracingStep';
import {useWritingSession} from './useWritingSession';
import WritingSummary from './WritingSummary';

const WritingScreen = ({navigation, route}) => {
  const session = useWritingSession(route.params?.cardId);
  const {queueQuery, index, character, results} = session;
  const {characters = [], skippedChars = []} = queueQuery.data ?? {};
  const [isFromMemory, setIsFromMemory] = useState(false);
  const [skipReason, setSkipReason] = useState(null);
  const [hasQuit, setHasQuit] = useState(false);
  const hasResults = results.length > 0;
  const isFinished = hasResults && (hasQuit || !character);

  const quitSession = () =>
    hasResults ? setHasQuit(true) : navigation.goBack();
  useBackButton(useIsFocused() && !isFinished, quitSession);
  useSyncAfterSession(isFinished);

  if (isFinished) {
    return (
      <WritingSummary
        results={results}
        isComplete={results.length === characters.length}
        onFinish={navigation.goBack}
      />
    );
  }
  const header = (
    <ProgressHeader
      count={results.length}
      totalCount={characters.length}
      onClose={quitSession}
    />
  );
  if (!character) {
    return (
      <Screen isScrollable={false} header={header}>
        <QueryView query={queueQuery} skeletonHeights={[64, '50%', 8]}>
          {() => (
            <StateMessage
              title={strings.emptyTitle}
              message={
                skippedChars.length > 0
                  ? strings.formatSkippedChars(skippedChars)
                  : strings.emptyMessage
              }
              action={{label: sharedStrings.back, onPress: navigation.goBack}}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return results[index] ? (
    <PronunciationStep
      header={header}
      result={results[index]}
      skipReason={skipReason}
      onSkipReasonChange={setSkipReason}
      onScored={session.saveScore}
      onNext={session.advanceCharacter}
    />
  ) : (
    <TracingStep
      header={header}
      character={character}
      skippedChars={index === 0 ? skippedChars : []}
      isFromMemory={isFromMemory}
      hasSaveFailed={session.hasSaveFailed}
      onToggleOutline={() => setIsFromMemory(!isFromMemory)}
      onComplete={session.saveAttempt}
    />
  );
};

export default WritingScreen;
