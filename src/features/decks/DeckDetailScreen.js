import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import StateMessage from '../../components/StateMessage';
import sharedStrings from '../../components/strings';
import wordStrings from '../../components/words/strings';
import {ROUTES} from '../../navigation/routes';
import {getDeckKey, getDeckTitle, useDeckSummaries} from './deckSummaries';
import DeckWordList from './DeckWordList';
import GroupActionsSheet from './GroupActionsSheet';
import strings from './strings';

const SKELETON_HEIGHTS = [112, 72, 72, 72];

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
      <View style={styles.headerActions}>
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
      </View>
    </ScreenHeader>
  );
  const footer = hasWords && (
    <View style={styles.footer}>
      <Button
        variant="outlined"
        label={sharedStrings.toolTitles.practice}
        style={styles.footerButton}
        onPress={() => navigation.navigate(ROUTES.practice, {deck})}
      />
      {group && (
        <Button
          variant="outlined"
          label={strings.playGames}
          style={styles.footerButton}
          onPress={() => navigation.navigate(ROUTES.games, {groupId: group.id})}
        />
      )}
      <Button
        label={strings.studyDeck}
        style={styles.footerButton}
        onPress={() =>
          navigation.navigate(ROUTES.review, {
            deck,
            newCardCount: summary.counts.new,
          })
        }
      />
    </View>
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
      <StateMessage
        title={strings.deckMissing}
        action={{label: sharedStrings.back, onPress: goBack}}
      />
    );
  };

  return (
    <Screen header={header} footer={footer} isScrollable={!hasWords}>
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

const styles = StyleSheet.create({
  headerActions: {flexDirection: 'row', marginRight: -12},
  footer: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingTop: 4},
  footerButton: {flexGrow: 1, flexShrink: 1},
});

export default DeckDetailScreen;
