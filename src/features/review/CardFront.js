import {Pressable, StyleSheet} from 'react-native';
import Text from '../../components/Text';

export const CARD_PADDING = 16;

/** A question that a tap reveals the answer to. */
const CardFront = ({hint, onReveal, children}) => (
  <Pressable role="button" onPress={onReveal} style={styles.question}>
    {children}
    <Text variant="caption" size={14} align="center">
      {hint}
    </Text>
  </Pressable>
);

const styles = StyleSheet.create({
  question: {
    flex: 1,
    gap: 16,
    justifyContent: 'center',
    padding: CARD_PADDING,
    paddingBottom: 56,
  },
});

export default CardFront;
