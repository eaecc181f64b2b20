import {StyleSheet, View} from 'react-native';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {splitDuration} from '../../../domain/dates';
import {useShareView} from '../../../hooks/useShareView';
import {GAP, MIN_TARGET_SIZE, RADIUS} from '../../../theme';
import UserRow from '../users/UserRow';
import Attachment from './Attachment';
import strings from './strings';

const PostCard = ({post, now, onToggleLike, onOpenActions, onSaveWord}) => {
  const {viewRef, shareView} = useShareView();
  const {attachedWord, attachedResult} = post;
  const likeColor = post.isLiked ? 'error' : 'muted';
  return (
    <Card ref={viewRef} collapsable={false} role="article" style={styles.card}>
      <UserRow
        username={post.username}
        caption={strings.formatAge(
          splitDuration(now - Date.parse(post.createdAt)),
        )}>
        <IconButton
          icon="dots-horizontal"
          label={strings.postActions}
          onPress={() => onOpenActions(post)}
        />
      </UserRow>
      <View style={styles.body}>
        {post.hidden && (
          <Banner icon="eye-off-outline" message={strings.hidden} />
        )}
        {post.text !== '' && (
          <Text variant="reading" color="heading">
            {post.text}
          </Text>
        )}
        {attachedWord && (
          <Attachment word={attachedWord}>
            <IconButton
              icon="folder-plus-outline"
              color="primary"
              label={strings.formatSaveWord(attachedWord.headword)}
              onPress={() => onSaveWord(attachedWord)}
            />
          </Attachment>
        )}
        {attachedResult && <Attachment result={attachedResult} />}
      </View>
      <View style={styles.footer}>
        <Touchable
          aria-label={strings.formatLike(post)}
          onPress={() => onToggleLike(post)}
          style={styles.likeButton}>
          <Icon
            name={post.isLiked ? 'heart' : 'heart-outline'}
            color={likeColor}
          />
          <Text variant="label" color={likeColor}>
            {post.likes}
          </Text>
        </Touchable>
        <IconButton
          icon="share-variant-outline"
          label={strings.share}
          onPress={shareView}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {marginBottom: GAP, padding: 0},
  body: {gap: GAP, paddingHorizontal: 16},
  footer: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: 4,
    paddingRight: 8,
  },
  likeButton: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
  },
});

export default PostCard;
