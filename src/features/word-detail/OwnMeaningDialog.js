import {useForm} from 'react-hook-form';
import Dialog from '../../components/Dialog';
import FormField from '../../components/FormField';
import wordStrings from '../../components/words/strings';
import {updateCardPreference} from '../../db/cardPreferences';
import {normalizeText, validateMeaning} from '../../domain/words';
import {useLocalMutation} from '../../hooks/useLocalMutation';
import strings from './strings';

const validateOptionalMeaning = text =>
  !normalizeText(text) || validateMeaning(text);

/** Edits the meaning that replaces a dictionary entry's on its card. */
const OwnMeaningDialog = ({item, onDismiss}) => {
  const {control, handleSubmit} = useForm({
    mode: 'onChange',
    defaultValues: {meaningMn: item.ownMeaningMn ?? ''},
  });
  const update = useLocalMutation(
    (database, {meaningMn}) =>
      updateCardPreference(database, item.id, {
        meaningMn: normalizeText(meaningMn) || null,
      }),
    {onSuccess: onDismiss},
  );
  const submitForm = handleSubmit(values => update.mutate(values));
  return (
    <Dialog
      title={item.headword}
      action={{
        label: wordStrings.save,
        isLoading: update.isPending,
        onPress: submitForm,
      }}
      onDismiss={onDismiss}>
      <FormField
        autoFocus
        control={control}
        name="meaningMn"
        rules={{validate: validateOptionalMeaning}}
        label={strings.ownMeaning}
        hint={strings.ownMeaningHint}
        background="background"
        autoCapitalize="none"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Dialog>
  );
};

export default OwnMeaningDialog;
