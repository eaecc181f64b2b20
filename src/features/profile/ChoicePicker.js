import OptionCard from '../../components/OptionCard';

/** `choices` maps each value to the props of its OptionCard. */
const ChoicePicker = ({choices, value, onChange}) =>
  Object.entries(choices).map(([choice, props]) => (
    <OptionCard
      key={choice}
      {...props}
      isSelected={choice === value}
      onPress={() => onChange(choice)}
    />
  ));

export default ChoicePicker;
