import {useEffect, useRef} from 'react';
import LevelTag from '../../components/LevelTag';
import QueryView from '../../components/QueryView';
import VirtualListCard from '../../components/VirtualListCard';
import WordRow from '../../components/WordRow';
import {searchItems} from '../../db/wordLookup';
import {useLocalListQuery} from '../../hooks/useLocalListQuery';
import {useSettings} from '../../hooks/useSettings';
import NoResults from './NoResults';

const SearchResults = ({search, header, onOpenItem, onChangeFilter}) => {
  const settings = useSettings();
  const listRef = useRef(null);
  const {listQuery, loadMoreRows} = useLocalListQuery(
    ['search', search, settings.hskSyllabus],
    (database, limit) => searchItems(database, {...search, settings, limit}),
  );
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [search.query, search.lang, search.level]);

  return (
    <QueryView query={listQuery} skeletonHeights={[72, 72, 72]}>
      {items =>
        items.length === 0 ? (
          <NoResults search={search} onChangeFilter={onChangeFilter} />
        ) : (
          <VirtualListCard
            ref={listRef}
            rows={items}
            ListHeaderComponent={header}
            onEndReached={loadMoreRows}
            renderRow={item => (
              <WordRow item={item} onPress={() => onOpenItem(item)}>
                <LevelTag item={item} />
              </WordRow>
            )}
          />
        )
      }
    </QueryView>
  );
};

export default SearchResults;
