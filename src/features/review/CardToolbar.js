import {StyleSheet, View} from 'react-native';
import IconButton from '../../components/IconButton';
import LevelTag from '../../components/LevelTag';
import Tag from '../../components/Tag';
import strings from './strings';

const CardToolbar = ({item, isPractice, canUndo, onUndo, onOpenActions}) => (
  <View style={styles.toolbar}>
    <View style={styles.tags}>
      <LevelTag item={item} />
      {item.card.state === 'new' && (
        <Tag label={strings.newCard} background="yellow" color="onAccent" />
      )}
      {isPractice && (
        <Tag label={strings.practiceCard} background="cyan" color="onAccent" />
      )}
    </View>
    <IconButton
      icon="undo-variant"
      label={strings.undo}
      disabled={!canUndo}
      onPress={onUndo}
    />
    <IconButton
      icon="dots-horizontal"
      label={strings.cardActions}
      onPress={onOpenActions}
    />
  </View>
);

const styles = StyleSheet.create({
  toolbar: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: 20,
    paddingRight: 8,
    paddingTop: 8,
  },
  tags: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 4},
});

export default CardToolbar;
