import {CEFR_LEVELS, formatLevel, LEVELS} from '../../domain/levels';
import OptionCard from '../OptionCard';
import strings from './strings';

const SETTING_VALUES = {zh: LEVELS, en: CEFR_LEVELS};

/** `value` is the zhLevel or enLevel setting, according to `lang`. */
const LevelPicker = ({lang, value, onChange}) =>
  SETTING_VALUES[lang].map((settingValue, index) => (
    <OptionCard
      key={settingValue}
      badgeLabel={formatLevel(lang, LEVELS[index])}
      title={strings.levelNames[lang][index]}
      sample={strings.levelSamples[lang][index]}
      isSelected={settingValue === value}
      onPress={() => onChange(settingValue)}
    />
  ));

export default LevelPicker;
