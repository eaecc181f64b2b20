import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import AddToGroupSheet from '../../components/AddToGroupSheet';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import sharedStrings from '../../components/strings';
import {analyzeText} from '../../db/textAnalysis';
import {groupIntoBlocks} from '../../domain/reader/pastedText';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import strings from './strings';
import TextBlock from './TextBlock';
import TextSummary from './TextSummary';
import WordSheet from './WordSheet';

const AnnotatedText = ({text, onEdit}) => {
  const navigation = useNavigation();
  const [selectedWord, setSelectedWord] = useState(null);
  const [cardIdsToAdd, setCardIdsToAdd] = useState(null);
  const analysisQuery = useLocalQuery(
    ['textAnalysis', text],
    async database => {
      const {tokens, ...summary} = await analyzeText(database, text);
      return {...summary, blocks: groupIntoBlocks(tokens)};
    },
    // Structural sharing would compare a study item once for each of its occurrences.
    {gcTime: 0, structuralSharing: false},
  );
  const {lang, newCardIds} = analysisQuery.data ?? {};
  const openGroups = cardIds => {
    setSelectedWord(null);
    setCardIdsToAdd(cardIds);
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={sharedStrings.toolTitles.textReader}
          onBack={navigation.goBack}>
          <IconButton
            icon="pencil"
            label={strings.edit}
            style={styles.editButton}
            onPress={onEdit}
          />
        </ScreenHeader>
      }
      footer={
        newCardIds && (
          <Button
            label={
              newCardIds.length > 0
                ? strings.formatAddNewWords(newCardIds.length)
                : strings.noNewWords
            }
            disabled={newCardIds.length === 0}
            onPress={() => openGroups(newCardIds)}
          />
        )
      }>
      <QueryView query={analysisQuery} skeletonHeights={[140, '70%']}>
        {({blocks, knownPercent, counts}) => (
          <Card style={styles.page}>
            <FlashList
              data={blocks}
              ListHeaderComponent={
                <TextSummary
                  lang={lang}
                  knownPercent={knownPercent}
                  counts={counts}
                />
              }
              renderItem={({item}) => (
                <TextBlock
                  lang={lang}
                  tokens={item}
                  onSelectWord={setSelectedWord}
                />
              )}
            />
          </Card>
        )}
      </QueryView>
      {selectedWord && (
        <WordSheet
          lang={lang}
          word={selectedWord}
          onAddToGroup={openGroups}
          onDismiss={() => setSelectedWord(null)}
        />
      )}
      {cardIdsToAdd && (
        <AddToGroupSheet
          lang={lang}
          cardIds={cardIdsToAdd}
          onDismiss={() => setCardIdsToAdd(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  editButton: {marginRight: -12},
  page: {flex: 1, overflow: 'hidden', padding: 0},
});

export default AnnotatedText;
