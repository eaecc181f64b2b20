import {hashKey, keepPreviousData} from '@tanstack/react-query';
import {useState} from 'react';
import {useLocalQuery} from './useLocalQuery';

const INITIAL_LIMIT = 30;

/**
 * Runs `readRows(database, limit)`. `loadMoreRows` doubles the limit, and a new `queryKey` resets
 * it. The previous rows stay until the next ones arrive.
 */
export const useLocalListQuery = (queryKey, readRows) => {
  const keyHash = hashKey(queryKey);
  const [range, setRange] = useState(null);
  const limit = range?.keyHash === keyHash ? range.limit : INITIAL_LIMIT;
  const listQuery = useLocalQuery(
    [...queryKey, limit],
    database => readRows(database, limit),
    {placeholderData: keepPreviousData},
  );
  const loadMoreRows = () => {
    if (listQuery.data?.length >= limit) {
      setRange({keyHash, limit: limit * 2});
    }
  };
  return {listQuery, loadMoreRows};
};
