import ErrorBanner from '../../components/ErrorBanner';
import QueryView from '../../components/QueryView';

/** A QueryView that keeps its last data under a banner when a refetch fails. */
const ServerQueryView = ({
  query,
  skeletonHeights,
  onRetry = query.refetch,
  children,
}) => (
  <QueryView query={query} skeletonHeights={skeletonHeights}>
    {data => (
      <>
        <ErrorBanner error={query.error} onRetry={onRetry} />
        {children(data)}
      </>
    )}
  </QueryView>
);

export default ServerQueryView;
