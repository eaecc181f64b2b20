import {StyleSheet, View} from 'react-native';
import LevelTag from '../../../components/LevelTag';
import Tag from '../../../components/Tag';
import wordStrings from '../../../components/words/strings';
import Flashcard from '../Flashcard';

/** A Flashcard that names its language, since a meaning alone does not. */
const PracticeCard = ({item, ...props}) => (
  <Flashcard
    item={item}
    toolbar={
      <View style={styles.tags}>
        <Tag
          label={wordStrings.languages[item.lang]}
          background="cyan"
          color="onAccent"
        />
        <LevelTag item={item} />
      </View>
    }
    {...props}
  />
);

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', gap: 4, paddingHorizontal: 20, paddingTop: 16},
});

export default PracticeCard;
