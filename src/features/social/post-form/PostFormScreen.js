import {useQuery} from '@tanstack/react-query';
import QueryView from '../../../components/QueryView';
import {loadPostDraft} from '../../../services/postDraft';
import {useSessionStore} from '../../../store/sessionStore';
import PostForm from './PostForm';

const PostFormScreen = ({route}) => {
  const userId = useSessionStore(state => state.user?.id);
  const {cardId, gameResultId} = route.params ?? {};
  const draftQuery = useQuery({
    queryKey: ['postDraft'],
    queryFn: () => loadPostDraft(userId),
    gcTime: 0,
  });
  return (
    <QueryView query={draftQuery} skeletonHeights={[]}>
      {draft => (
        <PostForm
          userId={userId}
          defaultValues={
            cardId || gameResultId
              ? {...draft, attachment: route.params}
              : draft
          }
        />
      )}
    </QueryView>
  );
};

export default PostFormScreen;
