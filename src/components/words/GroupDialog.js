import {Controller, useForm} from 'react-hook-form';
import {validateGroupName} from '../../domain/words';
import Dialog from '../Dialog';
import FormField from '../FormField';
import LanguageToggle from './LanguageToggle';
import strings from './strings';

/** Asks for a group's name and calls `onSubmit({name, lang})`. */
const GroupDialog = ({
  title = strings.newGroup,
  submitLabel = strings.create,
  name = '',
  lang,
  canSelectLanguage = false,
  isSaving,
  onSubmit,
  onDismiss,
}) => {
  const {control, handleSubmit} = useForm({
    mode: 'onChange',
    defaultValues: {name, lang},
  });
  const submitForm = handleSubmit(values => onSubmit(values));
  return (
    <Dialog
      title={title}
      action={{label: submitLabel, isLoading: isSaving, onPress: submitForm}}
      onDismiss={onDismiss}>
      {canSelectLanguage && (
        <Controller
          control={control}
          name="lang"
          render={({field}) => (
            <LanguageToggle value={field.value} onChange={field.onChange} />
          )}
        />
      )}
      <FormField
        autoFocus
        control={control}
        name="name"
        rules={{validate: validateGroupName}}
        label={strings.groupName}
        placeholder={strings.groupNamePlaceholder}
        background="background"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Dialog>
  );
};

export default GroupDialog;
