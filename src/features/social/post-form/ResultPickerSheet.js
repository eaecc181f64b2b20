import ListCard from '../../../components/ListCard';
import QueryView from '../../../components/QueryView';
import Sheet from '../../../components/Sheet';
import StateMessage from '../../../components/StateMessage';
import {listRecentGameResults} from '../../../db/postAttachments';
import {useLocalQuery} from '../../../hooks/useLocalQuery';
import GameResultRow from '../feed/GameResultRow';
import strings from './strings';

const ResultPickerSheet = ({onSelect, onDismiss}) => {
  const resultsQuery = useLocalQuery(
    ['recentGameResults'],
    listRecentGameResults,
  );
  return (
    <Sheet title={strings.recentGames} onDismiss={onDismiss}>
      <QueryView query={resultsQuery} skeletonHeights={[128]}>
        {results =>
          results.length === 0 ? (
            <StateMessage
              title={strings.noResults}
              message={strings.noResultsHint}
            />
          ) : (
            <ListCard>
              {results.map(result => (
                <GameResultRow
                  key={result.id}
                  result={result}
                  onPress={() => onSelect({gameResultId: result.id})}
                />
              ))}
            </ListCard>
          )
        }
      </QueryView>
    </Sheet>
  );
};

export default ResultPickerSheet;
