import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import strings from './strings';

/** A personal best. `hasCaption` spells out what the number is. */
const BestScore = ({score, hasCaption = false}) => (
  <View
    accessible
    aria-label={strings.formatBestScore(score)}
    style={styles.row}>
    <Icon name="crown" color="yellow" size={18} />
    <Text variant="captionBold" size={14}>
      {hasCaption ? strings.formatBestScore(score) : score}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: 4},
});

export default BestScore;
