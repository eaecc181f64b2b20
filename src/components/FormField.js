import {useController} from 'react-hook-form';
import TextField from './TextField';

/** A TextField bound to the react-hook-form field `name`. `normalizeText` runs on each change. */
const FormField = ({
  control,
  name,
  rules,
  normalizeText = text => text,
  ...props
}) => {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState: {error},
  } = useController({control, name, rules});
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={text => onChange(normalizeText(text))}
      onBlur={onBlur}
      error={error?.message}
      {...props}
    />
  );
};

export default FormField;
