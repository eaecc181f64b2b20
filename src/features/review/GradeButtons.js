import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {gradeCard, GRADES, MIN_PASSING_GRADE} from '../../domain/scheduling';
import {playAnswerHaptic} from '../../services/haptics';
import {RADIUS, useColors} from '../../theme';
import strings from './strings';

export const GRADE_BUTTON_HEIGHT = 66;

const GRADE_COLORS = {
  again: 'coral',
  hard: 'yellow',
  good: 'green',
  easy: 'cyan',
};
const MIN_WIDE_SCREEN_WIDTH = 380;

/** A practice grade does not change the schedule, so it shows no interval. */
const GradeButtons = ({card, isPractice, onGrade}) => {
  const colors = useColors();
  const labelSize =
    useWindowDimensions().width < MIN_WIDE_SCREEN_WIDTH ? 13 : 16;
  return (
    <View style={styles.row}>
      {Object.entries(GRADES).map(([name, grade]) => (
        <Touchable
          key={name}
          onPress={() => {
            playAnswerHaptic(grade >= MIN_PASSING_GRADE);
            onGrade(grade);
          }}
          style={[
            styles.button,
            {backgroundColor: colors[GRADE_COLORS[name]]},
          ]}>
          <Text
            variant="label"
            size={labelSize}
            color="onAccent"
            numberOfLines={1}
            adjustsFontSizeToFit>
            {strings.gradeLabels[name]}
          </Text>
          {!isPractice && (
            <Text
              variant="caption"
              color="onAccent"
              numberOfLines={1}
              adjustsFontSizeToFit>
              {strings.formatInterval(gradeCard(card, grade, 0).intervalDays)}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    flex: 1,
    justifyContent: 'center',
    minHeight: GRADE_BUTTON_HEIGHT,
  },
});

export default GradeButtons;
