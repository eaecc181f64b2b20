import DailyGoalPicker from '../../components/settings/DailyGoalPicker';
import LevelPicker from '../../components/settings/LevelPicker';
import ReminderTimePicker from '../../components/settings/ReminderTimePicker';
import pickerStrings from '../../components/settings/strings';
import TargetsPicker from '../../components/settings/TargetsPicker';
import {formatLevel} from '../../domain/levels';
import ChoicePicker from './ChoicePicker';
import strings from './strings';

const createChoiceField = choices => ({
  Picker: ChoicePicker,
  pickerProps: {choices},
  formatValue: value => choices[value].title,
});

/** The row and the picker of each setting. A sheet with `hasStepper` stays open after a change. */
export const SETTING_FIELDS = {
  targets: {
    icon: 'translate',
    color: 'cyan',
    hint: strings.progressKept,
    Picker: TargetsPicker,
    formatValue: targets =>
      targets.map(lang => pickerStrings.targets[lang].title).join(' · '),
  },
  zhLevel: {
    icon: 'ideogram-cjk-variant',
    color: 'coral',
    Picker: LevelPicker,
    pickerProps: {lang: 'zh'},
    formatValue: level => formatLevel('zh', level),
  },
  hskSyllabus: {
    icon: 'book-education',
    color: 'yellow',
    hint: strings.progressKept,
    ...createChoiceField(strings.choices.hskSyllabus),
  },
  enLevel: {
    icon: 'alphabetical-variant',
    color: 'brand',
    Picker: LevelPicker,
    pickerProps: {lang: 'en'},
    formatValue: String,
  },
  dailyGoal: {
    icon: 'target',
    color: 'green',
    hasStepper: true,
    Picker: DailyGoalPicker,
    formatValue: strings.formatDailyGoal,
  },
  reminderTime: {
    icon: 'clock',
    color: 'cyan',
    hasStepper: true,
    Picker: ReminderTimePicker,
    formatValue: String,
  },
  theme: {
    icon: 'theme-light-dark',
    color: 'brand',
    ...createChoiceField(strings.choices.theme),
  },
};
