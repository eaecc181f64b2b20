import {StyleSheet, View} from 'react-native';
import {addClockMinutes} from '../../domain/dates';
import Card from '../Card';
import OptionCard from '../OptionCard';
import Stepper from '../Stepper';
import Text from '../Text';
import strings from './strings';

const MINUTE_STEP = 5;
const PRESETS = [
  {time: '08:00', icon: 'weather-sunset-up'},
  {time: '13:00', icon: 'white-balance-sunny'},
  {time: '20:00', icon: 'weather-night'},
];

/** `value` is a clock time, HH:mm. */
const ReminderTimePicker = ({value, onChange}) => {
  const [hour, minute] = value.split(':');
  return (
    <>
      <Card>
        <View style={styles.clock}>
          <Stepper
            isVertical
            label={strings.hour}
            value={hour}
            onStep={direction =>
              onChange(addClockMinutes(value, direction * 60))
            }
          />
          <Text variant="title" size={44}>
            :
          </Text>
          <Stepper
            isVertical
            label={strings.minute}
            value={minute}
            onStep={direction =>
              onChange(addClockMinutes(value, direction * MINUTE_STEP))
            }
          />
        </View>
        <Text variant="caption" align="center">
          {strings.reminderHint}
        </Text>
      </Card>
      {PRESETS.map(({time, icon}) => (
        <OptionCard
          key={time}
          icon={icon}
          title={strings.reminderNames[time]}
          sample={time}
          isSelected={time === value}
          onPress={() => onChange(time)}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  clock: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
    marginBottom: 12,
  },
});

export default ReminderTimePicker;
