import {Controller} from 'react-hook-form';
import DailyGoalPicker from '../../components/settings/DailyGoalPicker';
import LevelPicker from '../../components/settings/LevelPicker';
import ReminderTimePicker from '../../components/settings/ReminderTimePicker';
import TargetsPicker from '../../components/settings/TargetsPicker';
import UsernameField from '../../components/settings/UsernameField';

const PICKERS = {
  targets: {Picker: TargetsPicker},
  zhLevel: {Picker: LevelPicker, lang: 'zh'},
  enLevel: {Picker: LevelPicker, lang: 'en'},
  dailyGoal: {Picker: DailyGoalPicker},
  reminderTime: {Picker: ReminderTimePicker},
};

/** The input of the form field `name`. */
const StepField = ({control, name, onSubmit}) => {
  if (name === 'username') {
    return <UsernameField control={control} onSubmitEditing={onSubmit} />;
  }
  const {Picker, lang} = PICKERS[name];
  return (
    <Controller
      control={control}
      name={name}
      render={({field}) => (
        <Picker lang={lang} value={field.value} onChange={field.onChange} />
      )}
    />
  );
};

export default StepField;
