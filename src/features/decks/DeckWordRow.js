import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import WordRow from '../../components/WordRow';
import CardStateTag from '../../components/words/CardStateTag';
import wordStrings from '../../components/words/strings';
import strings from './strings';

const DeckWordRow = ({item, onOpen, onOpenActions}) => (
  <View style={styles.row}>
    <WordRow item={item} style={styles.word} onPress={onOpen} />
    <Touchable
      aria-label={strings.formatWordActions(
        item.headword,
        wordStrings.cardStates[item.card.state],
      )}
      style={styles.actions}
      onPress={onOpenActions}>
      <CardStateTag state={item.card.state} />
      <Icon name="dots-horizontal" color="muted" />
    </Touchable>
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  word: {flex: 1, paddingRight: 0},
  actions: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: 4,
    paddingRight: 16,
    paddingTop: 8,
  },
});

export default DeckWordRow;
