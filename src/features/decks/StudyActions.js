import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import sharedStrings from '../../components/strings';
import {ROUTES} from '../../navigation/routes';
import strings from './strings';

const StudyActions = ({summary: {deck, counts}}) => {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Button
        isStacked
        variant="outlined"
        icon="dumbbell"
        label={sharedStrings.toolTitles.practice}
        style={styles.secondaryButton}
        onPress={() => navigation.navigate(ROUTES.practice, {deck})}
      />
      {deck.groupId && (
        <Button
          isStacked
          variant="outlined"
          icon="gamepad-variant"
          label={strings.playGames}
          style={styles.secondaryButton}
          onPress={() =>
            navigation.navigate(ROUTES.games, {groupId: deck.groupId})
          }
        />
      )}
      <Button
        label={strings.studyDeck}
        style={styles.primaryButton}
        onPress={() =>
          navigation.navigate(ROUTES.review, {deck, newCardCount: counts.new})
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8, paddingTop: 4},
  secondaryButton: {width: '22%'},
  primaryButton: {flex: 1, paddingHorizontal: 4},
});

export default StudyActions;
