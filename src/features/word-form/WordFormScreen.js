import NotFoundState from '../../components/NotFoundState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import wordStrings from '../../components/words/strings';
import {getWord} from '../../db/words';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import {useSettings} from '../../hooks/useSettings';
import strings from './strings';
import WordForm from './WordForm';

const ExistingWordForm = ({wordId, header}) => {
  // The form reads its values once, so they must not come from the cache.
  const wordQuery = useLocalQuery(
    ['word', wordId],
    database => getWord(database, wordId),
    {gcTime: 0},
  );
  if (wordQuery.data) {
    return <WordForm header={header} defaultValues={wordQuery.data} />;
  }
  return (
    <Screen header={header}>
      <QueryView query={wordQuery} skeletonHeights={[48, 80, 56, 80, 80]}>
        {() => <NotFoundState title={wordStrings.wordDeleted} />}
      </QueryView>
    </Screen>
  );
};

const WordFormScreen = ({navigation, route}) => {
  const {targets} = useSettings();
  const {
    wordId,
    groupId,
    lang = targets[0],
    headword = '',
  } = route.params ?? {};
  const header = (
    <ScreenHeader
      title={wordId ? strings.editTitle : wordStrings.addWord}
      onBack={() => navigation.goBack()}
    />
  );
  if (wordId) {
    return <ExistingWordForm wordId={wordId} header={header} />;
  }
  return (
    <WordForm
      header={header}
      defaultValues={{
        lang,
        headword,
        reading: '',
        meaningMn: '',
        examples: [],
        sourceEntryId: null,
        groupIds: groupId ? [groupId] : [],
      }}
    />
  );
};

export default WordFormScreen;
