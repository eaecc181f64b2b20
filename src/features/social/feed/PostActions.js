import {useState} from 'react';
import Dialog from '../../../components/Dialog';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import {deletePost} from '../../../services/api/social';
import {useSessionStore} from '../../../store/sessionStore';
import {useSocialMutation} from '../queries';
import {BLOCK_ACTION} from '../users/relationshipActions';
import UserActionDialog from '../users/UserActionDialog';
import ReportSheet from './ReportSheet';
import strings from './strings';

/** A post's menu, and then the sheet or dialog of the selected action. */
const PostActions = ({post, onDismiss}) => {
  const [action, setAction] = useState(null);
  const isOwnPost = useSessionStore(state => state.user?.id === post.userId);
  const deletion = useSocialMutation(deletePost, {onSuccess: onDismiss});

  if (action === 'report') {
    return <ReportSheet postId={post.id} onDismiss={onDismiss} />;
  }
  if (action === 'block') {
    return (
      <UserActionDialog
        action={BLOCK_ACTION}
        userId={post.userId}
        username={post.username}
        onDismiss={onDismiss}
      />
    );
  }
  if (action === 'delete') {
    return (
      <Dialog
        title={strings.deleteTitle}
        message={strings.deleteMessage}
        action={{
          label: strings.delete,
          variant: 'danger',
          isLoading: deletion.isPending,
          onPress: () => deletion.mutate(post.id),
        }}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet title={strings.postActions} onDismiss={onDismiss}>
      {isOwnPost ? (
        <ListCard>
          <ListRow
            icon="delete"
            color="coral"
            title={strings.delete}
            onPress={() => setAction('delete')}
          />
        </ListCard>
      ) : (
        <ListCard>
          <ListRow
            icon="flag"
            color="yellow"
            title={post.isReported ? strings.reported : strings.report}
            description={strings.reportHint}
            onPress={post.isReported ? undefined : () => setAction('report')}
          />
          <ListRow
            icon={BLOCK_ACTION.icon}
            color="coral"
            title={BLOCK_ACTION.label}
            description={post.username}
            onPress={() => setAction('block')}
          />
        </ListCard>
      )}
    </Sheet>
  );
};

export default PostActions;
