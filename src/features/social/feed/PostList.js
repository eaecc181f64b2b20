import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AddToGroupSheet from '../../../components/AddToGroupSheet';
import Skeleton from '../../../components/Skeleton';
import StateMessage from '../../../components/StateMessage';
import {saveAttachedWord} from '../../../db/postAttachments';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useExclusiveMutation} from '../../../hooks/useExclusiveMutation';
import {useLocalMutation} from '../../../hooks/useLocalMutation';
import {loadNextPage} from '../../../services/queryClient';
import {PAGE_MARGIN} from '../../../theme';
import {usePullToRefresh} from '../usePullToRefresh';
import PostActions from './PostActions';
import PostCard from './PostCard';
import strings from './strings';
import {usePostLikes} from './usePostLikes';

const PostList = ({feedQuery}) => {
  const now = useCurrentTime();
  const refreshProps = usePullToRefresh(feedQuery);
  const {applyPendingLikes, toggleLike} = usePostLikes();
  const [selectedPost, setSelectedPost] = useState(null);
  const wordSave = useExclusiveMutation(useLocalMutation(saveAttachedWord));
  return (
    <View style={styles.container}>
      <FlashList
        data={feedQuery.data.pages.flatMap(page => page.posts)}
        keyExtractor={post => post.id}
        renderItem={({item}) => (
          <PostCard
            post={applyPendingLikes(item)}
            now={now}
            onToggleLike={toggleLike}
            onOpenActions={setSelectedPost}
            onSaveWord={wordSave.mutate}
          />
        )}
        ListEmptyComponent={
          <StateMessage title={strings.empty} message={strings.emptyHint} />
        }
        ListFooterComponent={
          feedQuery.isFetchingNextPage ? <Skeleton heights={[160]} /> : null
        }
        onEndReached={() => loadNextPage(feedQuery)}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
        {...refreshProps}
      />
      {selectedPost && (
        <PostActions
          post={selectedPost}
          onDismiss={() => setSelectedPost(null)}
        />
      )}
      {wordSave.isSuccess && (
        <AddToGroupSheet
          lang={wordSave.variables.lang}
          cardIds={[wordSave.data]}
          onDismiss={wordSave.reset}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1, marginHorizontal: -PAGE_MARGIN},
  content: {flexGrow: 1, paddingHorizontal: PAGE_MARGIN},
});

export default PostList;
