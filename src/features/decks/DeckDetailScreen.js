import {useState} from 'react';
import Button from '../../components/Button';
import HeaderActions from '../../components/HeaderActions';
import IconButton from '../../components/IconButton';
import NotFoundState from '../../components/NotFoundState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import StateMessage from '../../components/StateMessage';
import wordStrings from '../../components/words/strings';
import {ROUTES} from '../../navigation/routes';
import {getDeckKey, getDeckTitle, useDeckSummaries} from './deckSummaries';
import DeckWordList, {SKELETON_HEIGHTS} from './DeckWordList';
import GroupActionsSheet from './GroupActionsSheet';
import strings from './strings';
import StudyActions from './StudyActions';

const DeckDetailScreen = ({navigation, route}) => {
  const {deck} = route.params;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summariesQuery = useDeckSummaries();
  const summary = summariesQuery.data?.find(
    candidate => getDeckKey(candidate.deck) === getDeckKey(deck),
  );
  const group = summary?.group;
  const hasWords = summary?.counts.total > 0;

  const goBack = () => navigation.goBack();
  const openWordForm = () =>
    navigation.navigate(ROUTES.wordForm, {
      groupId: group?.id,
      lang: group?.lang,
    });
  const openImport = () => {
    setIsSheetOpen(false);
    navigation.navigate(ROUTES.wordImport, {groupId: group?.id});
  };

  const header = (
    <ScreenHeader title={summary && getDeckTitle(summary)} onBack={goBack}>
      <HeaderActions>
        {hasWords && !deck.level && (
          <IconButton
            icon="plus"
            color="primary"
            label={wordStrings.addWord}
            onPress={openWordForm}
          />
        )}
        {group && (
          <IconButton
            icon="dots-horizontal"
            label={strings.groupActions}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </HeaderActions>
    </ScreenHeader>
  );

  const renderContent = () => {
    if (hasWords) {
      return <DeckWordList summary={summary} />;
    }
    if (summary) {
      return (
        <StateMessage
          title={strings.emptyTitle}
          message={strings.emptyMessage}
          action={{
            label: wordStrings.addWord,
            icon: 'plus',
            onPress: openWordForm,
          }}>
          <Button
            variant="text"
            label={strings.openDictionary}
            onPress={() =>
              navigation.popTo(ROUTES.tabs, {screen: ROUTES.dictionary})
            }
          />
          <Button
            variant="text"
            label={wordStrings.importList}
            onPress={openImport}
          />
        </StateMessage>
      );
    }
    // The cached summaries lack a group that has just been created.
    return summariesQuery.isFetching ? (
      <Skeleton heights={SKELETON_HEIGHTS} />
    ) : (
      <NotFoundState title={strings.deckMissing} />
    );
  };

  return (
    <Screen
      header={header}
      footer={hasWords && <StudyActions summary={summary} />}
      isScrollable={!hasWords}>
      <QueryView query={summariesQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {renderContent}
      </QueryView>
      {group && isSheetOpen && (
        <GroupActionsSheet
          group={group}
          canExport={hasWords}
          onImport={openImport}
          onDeleted={goBack}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
};

export default DeckDetailScreen;
