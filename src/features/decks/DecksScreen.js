import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import VirtualListCard from '../../components/VirtualListCard';
import wordStrings from '../../components/words/strings';
import {useSettings} from '../../hooks/useSettings';
import {ROUTES} from '../../navigation/routes';
import {MIN_TARGET_SIZE, RADIUS} from '../../theme';
import DeckRow from './DeckRow';
import DeckShortcuts from './DeckShortcuts';
import {getDeckKey, useDeckSummaries} from './deckSummaries';
import strings from './strings';

const listSectionRows = (sectionTitle, summaries) =>
  summaries.length > 0
    ? [
        {id: sectionTitle, sectionTitle},
        ...summaries.map(summary => ({id: getDeckKey(summary.deck), summary})),
      ]
    : [];

const listRows = (summaries, targets) => [
  ...listSectionRows(
    strings.groupsTitle,
    summaries.filter(
      ({deck, counts}) => deck.groupId || (deck.isOwnWords && counts.total > 0),
    ),
  ),
  ...targets.flatMap(lang =>
    listSectionRows(
      strings.levelTitles[lang],
      summaries.filter(({deck}) => deck.lang === lang),
    ),
  ),
];

const DecksScreen = ({navigation}) => {
  const {targets} = useSettings();
  const summariesQuery = useDeckSummaries();
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={strings.title}>
          <Button
            icon="plus"
            label={wordStrings.addWord}
            style={styles.addButton}
            onPress={() => navigation.navigate(ROUTES.wordForm)}
          />
        </ScreenHeader>
      }>
      <QueryView query={summariesQuery} skeletonHeights={[126, 28, 500]}>
        {summaries => (
          <VirtualListCard
            rows={listRows(summaries, targets)}
            renderRow={({summary}) => <DeckRow summary={summary} />}
            ListHeaderComponent={DeckShortcuts}
          />
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  addButton: {
    borderRadius: RADIUS.pill,
    gap: 4,
    minHeight: MIN_TARGET_SIZE,
    paddingRight: 20,
  },
});

export default DecksScreen;
