import {StyleSheet} from 'react-native';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import {RADIUS} from '../../../theme';
import strings from '../strings';

const FreeGamesBadge = ({count, isPremium}) => {
  const countLabel =
    count > 0 ? strings.formatFreeGames(count) : strings.noFreeGames;
  return (
    <Card style={styles.badge}>
      {isPremium && <Icon name="infinity" color="primary" size={18} />}
      <Text variant="captionBold" maxFontSizeMultiplier={1.15}>
        {isPremium ? strings.unlimited : countLabel}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: 4,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});

export default FreeGamesBadge;
