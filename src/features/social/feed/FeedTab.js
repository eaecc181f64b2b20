import {useNavigation} from '@react-navigation/native';
import Button from '../../../components/Button';
import {ROUTES} from '../../../navigation/routes';
import {useFeedQuery} from '../queries';
import ServerQueryView from '../ServerQueryView';
import PostList from './PostList';
import strings from './strings';

const FeedTab = () => {
  const navigation = useNavigation();
  const feedQuery = useFeedQuery();
  return (
    <>
      <ServerQueryView
        query={feedQuery}
        skeletonHeights={[160, 220, 160]}
        onRetry={
          feedQuery.isFetchNextPageError
            ? feedQuery.fetchNextPage
            : feedQuery.refetch
        }>
        {() => <PostList feedQuery={feedQuery} />}
      </ServerQueryView>
      <Button
        icon="pencil"
        label={strings.compose}
        onPress={() => navigation.navigate(ROUTES.postForm)}
      />
    </>
  );
};

export default FeedTab;
