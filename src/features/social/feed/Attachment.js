import {StyleSheet, View} from 'react-native';
import WordRow from '../../../components/WordRow';
import {createBrandCorners, RADIUS, useColors} from '../../../theme';
import GameResultRow from './GameResultRow';

/** A post's `word` or game `result`, with the control in `children` at the right. */
const Attachment = ({word, result, background = 'background', children}) => (
  <View style={[styles.attachment, {backgroundColor: useColors()[background]}]}>
    <View style={styles.content}>
      {word && <WordRow item={word} style={styles.word} />}
      {result && <GameResultRow result={result} />}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  attachment: {
    ...createBrandCorners(RADIUS.card),
    alignItems: 'center',
    flexDirection: 'row',
  },
  content: {flex: 1},
  word: {paddingRight: 0},
});

export default Attachment;
