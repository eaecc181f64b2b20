import {StyleSheet, View} from 'react-native';
import {GAP} from '../theme';
import Reading from './Reading';
import Text from './Text';
import Touchable from './Touchable';

/** A study item in a list: headword, reading and meaning, with `children` at the right. */
const WordRow = ({item, children, style, ...props}) => {
  const Container = props.onPress ? Touchable : View;
  const isChinese = item.lang === 'zh';
  return (
    <Container style={[styles.row, style]} {...props}>
      {isChinese && (
        <Text
          size={item.headword.length > 2 ? 20 : 30}
          color="heading"
          allowFontScaling={false}
          style={[
            styles.hanColumn,
            item.headword.length === 4 && styles.twoByTwo,
          ]}>
          {item.headword}
        </Text>
      )}
      <View style={styles.details}>
        <View style={styles.firstLine}>
          {!isChinese && <Text variant="heading">{item.headword}</Text>}
          <Reading lang={item.lang} reading={item.reading} size={15} />
        </View>
        <Text size={15} numberOfLines={2}>
          {item.meaningMn}
        </Text>
      </View>
      {children}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: GAP,
    minHeight: 72,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  hanColumn: {width: 64},
  twoByTwo: {letterSpacing: 6},
  details: {flex: 1},
  firstLine: {
    alignItems: 'baseline',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});

export default WordRow;
