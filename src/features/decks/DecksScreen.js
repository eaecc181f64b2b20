import {hashKey} from '@tanstack/react-query';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Text from '../../components/Text';
import NewGroupDialog from '../../components/words/NewGroupDialog';
import wordStrings from '../../components/words/strings';
import TextReaderRow from '../../components/words/TextReaderRow';
import {useSettings} from '../../hooks/useSettings';
import {ROUTES} from '../../navigation/routes';
import {MIN_TARGET_SIZE, RADIUS} from '../../theme';
import DeckRow from './DeckRow';
import {useDeckSummaries} from './deckSummaries';
import strings from './strings';

const DeckSection = ({title, summaries, children}) => (
  <>
    <Text role="heading" variant="heading" style={styles.sectionTitle}>
      {title}
    </Text>
    <ListCard>
      {summaries.map(summary => (
        <DeckRow key={hashKey([summary.deck])} summary={summary} />
      ))}
      {children}
    </ListCard>
  </>
);

const DecksScreen = ({navigation}) => {
  const {targets} = useSettings();
  const [isCreating, setIsCreating] = useState(false);
  const summariesQuery = useDeckSummaries();

  return (
    <Screen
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
      <QueryView query={summariesQuery} skeletonHeights={[28, 200, 28, 340]}>
        {summaries => (
          <>
            <DeckSection
              title={strings.groupsTitle}
              summaries={summaries.filter(
                ({deck, counts}) =>
                  deck.groupId || (deck.isOwnWords && counts.total > 0),
              )}>
              <ListRow
                icon="folder-plus"
                title={wordStrings.newGroup}
                onPress={() => setIsCreating(true)}
              />
              <ListRow
                icon="file-import"
                color="green"
                title={wordStrings.importList}
                onPress={() => navigation.navigate(ROUTES.wordImport)}
              />
              <TextReaderRow />
            </DeckSection>
            {targets.map(lang => (
              <DeckSection
                key={lang}
                title={strings.levelTitles[lang]}
                summaries={summaries.filter(({deck}) => deck.lang === lang)}
              />
            ))}
          </>
        )}
      </QueryView>
      {isCreating && (
        <NewGroupDialog
          canSelectLanguage
          lang={targets[0]}
          onCreated={groupId =>
            navigation.navigate(ROUTES.deckDetail, {deck: {groupId}})
          }
          onDismiss={() => setIsCreating(false)}
        />
      )}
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
  sectionTitle: {marginTop: 4},
});

export default DecksScreen;
