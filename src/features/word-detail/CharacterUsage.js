import {StyleSheet} from 'react-native';
import LevelTag from '../../components/LevelTag';
import ListCard from '../../components/ListCard';
import Text from '../../components/Text';
import WordRow from '../../components/WordRow';
import strings from './strings';

const CharacterUsage = ({usage: {character, items}, onOpenItem}) => (
  <>
    <Text role="heading" variant="heading" style={styles.title}>
      {strings.formatCharacterTitle(character)}
    </Text>
    <ListCard>
      {items.map(item => (
        <WordRow key={item.id} item={item} onPress={() => onOpenItem(item)}>
          <LevelTag item={item} />
        </WordRow>
      ))}
    </ListCard>
  </>
);

const styles = StyleSheet.create({
  title: {marginTop: 8},
});

export default CharacterUsage;
