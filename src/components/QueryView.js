import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Renders `children(data)` for a react-query result, or its loading or error state. */
const QueryView = ({query, skeletonHeights, children}) => {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <Skeleton heights={skeletonHeights} />;
};

export default QueryView;
