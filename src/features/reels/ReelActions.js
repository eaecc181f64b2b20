import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {MIN_TARGET_SIZE, RADIUS, useColors} from '../../theme';
import strings from './strings';

/** `remainingCount` is null for a premium user. */
const ReelActions = ({reel, remainingCount, onToggleLike, onNext}) => {
  const colors = useColors();
  const {isLiked, likes} = reel;
  const likeColor = isLiked ? 'error' : 'text';
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isLiked}
        aria-label={`${strings.like}: ${likes}`}
        onPress={onToggleLike}
        style={[
          styles.likeButton,
          {
            backgroundColor: isLiked
              ? colors.errorSurface
              : colors.surfaceVariant,
          },
        ]}>
        <Icon name={isLiked ? 'heart' : 'heart-outline'} color={likeColor} />
        {likes > 0 && (
          <Text variant="label" color={likeColor}>
            {likes}
          </Text>
        )}
      </Touchable>
      {remainingCount !== null && (
        <Text variant="caption" align="center" style={styles.remainingCount}>
          {strings.formatRemainingCount(remainingCount)}
        </Text>
      )}
      <IconButton
        icon="arrow-down"
        label={strings.next}
        color="onPrimary"
        background="primary"
        onPress={onNext}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingBottom: 12,
    paddingHorizontal: 16,
    paddingTop: 8,
  },
  likeButton: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: 4,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
  },
  remainingCount: {flex: 1},
});

export default ReelActions;
