import {StyleSheet, View} from 'react-native';
import {RADIUS, useColors} from '../theme';
import Touchable from './Touchable';

const Card = ({style, ...props}) => {
  const colors = useColors();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          boxShadow: `0 2px 10px ${colors.shadow}`,
        },
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.card, padding: 16},
});

export default Card;
