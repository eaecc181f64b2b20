import {StyleSheet} from 'react-native';
import {createBrandCorners, RADIUS, useColors} from '../theme';
import Card from './Card';

/** The frame of one choice in a radio group. */
const RadioCard = ({isSelected, style, ...props}) => {
  const colors = useColors();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      style={[
        styles.card,
        {borderColor: isSelected ? colors.primary : colors.surface},
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  card: {...createBrandCorners(RADIUS.card), borderWidth: 2},
});

export default RadioCard;
