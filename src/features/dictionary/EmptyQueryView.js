import ListCard from '../../components/ListCard';
import StateMessage from '../../components/StateMessage';
import TextReaderRow from '../../components/words/TextReaderRow';
import {useSearchHistory} from '../../hooks/useSearchHistory';
import ScrollArea from './ScrollArea';
import SearchHistory from './SearchHistory';
import SearchResults from './SearchResults';
import strings from './strings';

const SHORT_HISTORY_LENGTH = 2;

/** The search history, above all words of the selected level if there is one. */
const EmptyQueryView = ({search, onRepeatSearch, onOpenItem}) => {
  const {history, clearHistory} = useSearchHistory();
  const historyList =
    history.length > 0 ? (
      <SearchHistory
        history={
          search.level ? history.slice(0, SHORT_HISTORY_LENGTH) : history
        }
        onSelect={onRepeatSearch}
        onClear={clearHistory}
      />
    ) : null;
  if (search.level) {
    return (
      <SearchResults
        search={search}
        header={historyList}
        onOpenItem={onOpenItem}
      />
    );
  }
  return (
    <ScrollArea>
      <ListCard>
        <TextReaderRow />
      </ListCard>
      {historyList ?? (
        <StateMessage
          pose="default"
          title={strings.introTitle}
          message={strings.introMessages[search.lang]}
        />
      )}
    </ScrollArea>
  );
};

export default EmptyQueryView;
