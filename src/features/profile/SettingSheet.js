import {useController, useForm} from 'react-hook-form';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import {SETTING_FIELDS} from './settingFields';
import strings from './strings';

/** Calls `onSave` with a changed value, however the sheet is closed. */
const SettingSheet = ({name, initialValue, onSave, onDismiss}) => {
  const {Picker, pickerProps, hasStepper, hint} = SETTING_FIELDS[name];
  const {control, formState, handleSubmit} = useForm({
    defaultValues: {value: initialValue},
  });
  const {
    field: {value, onChange},
  } = useController({control, name: 'value'});
  const submitValue = handleSubmit(values => {
    // Rewriting an unchanged value could overwrite a newer one from another phone.
    if (String(values.value) !== String(formState.defaultValues.value)) {
      onSave(values.value);
    }
    onDismiss();
  });
  const selectValue = nextValue => {
    onChange(nextValue);
    if (!hasStepper) {
      submitValue();
    }
  };
  return (
    <Sheet title={strings.settingTitles[name]} onDismiss={submitValue}>
      <Picker {...pickerProps} value={value} onChange={selectValue} />
      {hint && (
        <Text variant="caption" align="center">
          {hint}
        </Text>
      )}
      {hasStepper && <Button label={strings.done} onPress={submitValue} />}
    </Sheet>
  );
};

export default SettingSheet;
