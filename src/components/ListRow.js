import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {CONTROL_HEIGHT, GAP} from '../theme';
import Icon from './Icon';
import IconBadge from './IconBadge';
import {SheetContext} from './SheetContext';
import Text from './Text';
import Touchable from './Touchable';

/** A row of a ListCard. `children` replaces the chevron that a pressable row has outside a Sheet. */
const ListRow = ({
  icon,
  color = 'cyan',
  title,
  description,
  children,
  ...props
}) => {
  const isInSheet = useContext(SheetContext);
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {icon && <IconBadge icon={icon} color={color} size={40} />}
      <View style={styles.labels}>
        <Text variant="label">{title}</Text>
        {description && <Text variant="caption">{description}</Text>}
      </View>
      {children ??
        (props.onPress && !isInSheet && (
          <Icon name="chevron-right" color="muted" />
        ))}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: GAP,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  labels: {flex: 1},
});

export default ListRow;
