import {StyleSheet, View} from 'react-native';
import {useIsCompact} from '../hooks/useIsCompact';
import {createBrandCorners, GAP, useColors} from '../theme';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';

export const ACTIVITY_CARD_HEIGHT = 112;

/** Opens a game or a practice mode. `children` is shown under the description. */
const ActivityCard = ({icon, color, title, description, onPress, children}) => {
  const colors = useColors();
  const isCompact = useIsCompact();
  return (
    <Card
      onPress={onPress}
      style={[styles.card, !isCompact && {minHeight: ACTIVITY_CARD_HEIGHT}]}>
      <View
        style={[
          styles.iconArea,
          {backgroundColor: colors[color], width: isCompact ? 64 : 96},
        ]}>
        <Icon name={icon} color="onAccent" size={isCompact ? 34 : 46} />
      </View>
      <View style={[styles.labels, !isCompact && styles.regularLabels]}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" size={isCompact ? 12 : 14}>
          {description}
        </Text>
        {children}
      </View>
    </Card>
  );
};

const CORNERS = createBrandCorners(28);

const styles = StyleSheet.create({
  card: {...CORNERS, flexDirection: 'row', minHeight: 80, padding: 0},
  iconArea: {...CORNERS, alignItems: 'center', justifyContent: 'center'},
  labels: {
    flex: 1,
    gap: 2,
    justifyContent: 'center',
    padding: GAP,
    paddingRight: 4,
  },
  regularLabels: {paddingLeft: 16},
});

export default ActivityCard;
