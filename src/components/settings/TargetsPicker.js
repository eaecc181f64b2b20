import OptionCard from '../OptionCard';
import strings from './strings';

const OPTIONS = [['zh'], ['en'], ['zh', 'en']];

const TargetsPicker = ({value, onChange}) =>
  OPTIONS.map(targets => (
    <OptionCard
      key={targets.join()}
      {...strings.targets[targets.join()]}
      isSelected={targets.join() === value.join()}
      onPress={() => onChange(targets)}
    />
  ));

export default TargetsPicker;
