import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import AddToGroupSheet from '../../components/AddToGroupSheet';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import VirtualListCard from '../../components/VirtualListCard';
import wordStrings from '../../components/words/strings';
import WordActionsSheet from '../../components/words/WordActionsSheet';
import {listDeckItems} from '../../db/decks';
import {addToGroup, removeFromGroup} from '../../db/groups';
import {useLocalListQuery} from '../../hooks/useLocalListQuery';
import {useLocalMutation} from '../../hooks/useLocalMutation';
import {useSettings} from '../../hooks/useSettings';
import {ROUTES} from '../../navigation/routes';
import {showToast} from '../../store/uiStore';
import DeckCounts from './DeckCounts';
import DeckWordRow from './DeckWordRow';
import strings from './strings';

export const SKELETON_HEIGHTS = [112, 72, 72, 72];

const DeckWordList = ({summary: {deck, counts}}) => {
  const navigation = useNavigation();
  const settings = useSettings();
  // `{name, item}` of the open sheet.
  const [sheet, setSheet] = useState(null);
  const {listQuery, loadMoreRows} = useLocalListQuery(
    ['deckItems', deck, settings.hskSyllabus],
    (database, limit) => listDeckItems(database, {deck, settings, limit}),
  );
  const restoration = useLocalMutation(addToGroup);
  const removal = useLocalMutation(removeFromGroup, {
    onSuccess: (_, {headword, ...links}) =>
      showToast(strings.formatRemoved(headword), {
        label: strings.undo,
        onPress: () => restoration.mutate(links),
      }),
  });
  const closeSheet = () => setSheet(null);
  const removeItem = ({id, headword}) => {
    closeSheet();
    removal.mutate({groupId: deck.groupId, cardIds: [id], headword});
  };

  return (
    <>
      <QueryView query={listQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {items => (
          <VirtualListCard
            rows={items}
            ListHeaderComponent={<DeckCounts counts={counts} />}
            onEndReached={loadMoreRows}
            renderRow={item => (
              <DeckWordRow
                item={item}
                onOpen={() =>
                  navigation.navigate(ROUTES.wordDetail, {cardId: item.id})
                }
                onOpenActions={() => setSheet({name: 'actions', item})}
              />
            )}
          />
        )}
      </QueryView>
      {sheet?.name === 'actions' && (
        <WordActionsSheet item={sheet.item} onDismiss={closeSheet}>
          <ListRow
            icon="folder-plus"
            color="green"
            title={wordStrings.addToGroup}
            onPress={() => setSheet({...sheet, name: 'groups'})}
          />
          {deck.groupId && (
            <ListRow
              icon="folder-remove"
              color="coral"
              title={strings.removeFromGroup}
              onPress={() => removeItem(sheet.item)}
            />
          )}
        </WordActionsSheet>
      )}
      {sheet?.name === 'groups' && (
        <AddToGroupSheet
          lang={sheet.item.lang}
          cardIds={[sheet.item.id]}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
};

export default DeckWordList;
