import ErrorState from '../../components/ErrorState';
import Skeleton from '../../components/Skeleton';
import StateMessage from '../../components/StateMessage';
import strings from './strings';

/** The page after the last loaded reel. */
const FeedEnd = ({query, isEmpty, action}) => {
  if (query.isFetchNextPageError) {
    return (
      <ErrorState
        error={query.error}
        isRetrying={query.isFetching}
        onRetry={query.fetchNextPage}
      />
    );
  }
  if (query.hasNextPage) {
    return <Skeleton heights={[160, 300]} />;
  }
  return (
    <StateMessage
      pose={isEmpty ? 'empty' : 'success'}
      title={isEmpty ? strings.emptyTitle : strings.endTitle}
      message={strings.emptyMessage}
      action={action}
    />
  );
};

export default FeedEnd;
