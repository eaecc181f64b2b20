import {StyleSheet, View} from 'react-native';
import {createBrandCorners, GAP, RADIUS, useColors} from '../theme';
import Icon from './Icon';
import RadioCard from './RadioCard';
import Text from './Text';

/** One choice of a radio group. Its badge shows `icon` or `badgeLabel`. */
const OptionCard = ({
  icon,
  badgeLabel,
  title,
  description,
  sample,
  isSelected,
  onPress,
}) => {
  const colors = useColors();
  const badgeColor = isSelected ? 'onAccent' : 'text';
  return (
    <RadioCard isSelected={isSelected} onPress={onPress} style={styles.card}>
      <View
        style={[
          styles.badge,
          {backgroundColor: isSelected ? colors.yellow : colors.surfaceVariant},
        ]}>
        {icon ? (
          <Icon name={icon} color={badgeColor} size={28} />
        ) : (
          <Text variant="label" color={badgeColor}>
            {badgeLabel}
          </Text>
        )}
      </View>
      <View style={styles.labels}>
        <Text variant="label" color="text">
          {title}
        </Text>
        {description && <Text variant="caption">{description}</Text>}
      </View>
      {sample && (
        <Text size={17} color="muted">
          {sample}
        </Text>
      )}
    </RadioCard>
  );
};

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: GAP,
    minHeight: 66,
    padding: 0,
    paddingRight: 16,
  },
  badge: {
    ...createBrandCorners(RADIUS.card - 2),
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    minWidth: 72,
    paddingHorizontal: 8,
  },
  labels: {flex: 1, paddingVertical: 8},
});

export default OptionCard;
