import AudioButton from '../../components/AudioButton';
import ListCard from '../../components/ListCard';
import QueryView from '../../components/QueryView';
import Sheet from '../../components/Sheet';
import WordRow from '../../components/WordRow';
import {listStudyItems} from '../../db/studyItems';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import strings from './strings';

const MissedWordsSheet = ({cardIds, onDismiss}) => {
  const itemsQuery = useLocalQuery(['studyItems', cardIds], database =>
    listStudyItems(database, cardIds),
  );
  return (
    <Sheet title={strings.missedWordsTitle} onDismiss={onDismiss}>
      <QueryView query={itemsQuery} skeletonHeights={[72 * cardIds.length]}>
        {items => (
          <ListCard>
            {items.map(item => (
              <WordRow key={item.id} item={item}>
                <AudioButton playAudio={audio => audio.playWord(item)} />
              </WordRow>
            ))}
          </ListCard>
        )}
      </QueryView>
    </Sheet>
  );
};

export default MissedWordsSheet;
