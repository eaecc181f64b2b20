import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import AudioButton from '../../components/AudioButton';
import Button from '../../components/Button';
import ListCard from '../../components/ListCard';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import WordRow from '../../components/WordRow';
import KnownWordRow from '../../components/words/KnownWordRow';
import wordStrings from '../../components/words/strings';
import {ROUTES} from '../../navigation/routes';
import strings from './strings';

/** The meanings of a word's token. The actions apply to its most likely study item. */
const WordSheet = ({
  lang,
  word: {text, status, items},
  onAddToGroup,
  onDismiss,
}) => {
  const navigation = useNavigation();
  const [firstItem] = items;
  const openRoute = (name, params) => {
    onDismiss();
    navigation.navigate(name, params);
  };

  if (!firstItem) {
    return (
      <Sheet title={text} onDismiss={onDismiss}>
        <Text>{strings.unlistedMessage}</Text>
        <Button
          icon="plus"
          label={strings.addOwnWord}
          onPress={() => openRoute(ROUTES.wordForm, {lang, headword: text})}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={`${text} · ${strings.statuses[status]}`}
      onDismiss={onDismiss}>
      <ListCard>
        {items.map(item => (
          <View key={item.id} style={styles.row}>
            <WordRow
              item={item}
              style={styles.word}
              onPress={() => openRoute(ROUTES.wordDetail, {cardId: item.id})}
            />
            <AudioButton playAudio={audio => audio.playWord(item)} />
          </View>
        ))}
        {(status === 'new' || firstItem.card.state === 'known') && (
          <KnownWordRow item={firstItem} onChanged={onDismiss} />
        )}
      </ListCard>
      <Button
        label={wordStrings.addToGroup}
        onPress={() => onAddToGroup([firstItem.id])}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', paddingRight: 12},
  word: {flex: 1},
});

export default WordSheet;
