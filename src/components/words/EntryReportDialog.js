import {useController, useForm} from 'react-hook-form';
import {updateCardPreference} from '../../db/cardPreferences';
import {
  ENTRY_REPORT_REASONS,
  MAX_REPORT_COMMENT_LENGTH,
  saveEntryReport,
} from '../../db/entryReports';
import {normalizeText} from '../../domain/words';
import {useExclusiveMutation} from '../../hooks/useExclusiveMutation';
import {useLocalMutation} from '../../hooks/useLocalMutation';
import {showToast} from '../../store/uiStore';
import ChipGroup from '../ChipGroup';
import Dialog from '../Dialog';
import FormField from '../FormField';
import wordStrings from './strings';

const strings = wordStrings.report;

const REASON_OPTIONS = ENTRY_REPORT_REASONS.map(value => ({
  value,
  label: strings.reasons[value],
}));

const validateLength = text =>
  normalizeText(text).length <= MAX_REPORT_COMMENT_LENGTH ||
  strings.formatTooLong(MAX_REPORT_COMMENT_LENGTH);

const validateComment = (text, {reason}) =>
  reason === 'other' && !normalizeText(text)
    ? strings.commentRequired
    : validateLength(text);

/** A corrected meaning is both the report's comment and the card's own meaning. Returns it, if any. */
const saveReport = async (database, entryId, {reason, meaningMn, comment}) => {
  const isMeaningReport = reason === 'meaning';
  const text = normalizeText(isMeaningReport ? meaningMn : comment);
  const ownMeaningMn = isMeaningReport ? text : '';
  if (ownMeaningMn) {
    await updateCardPreference(database, entryId, {meaningMn: ownMeaningMn});
  }
  await saveEntryReport(database, {entryId, reason, comment: text});
  return ownMeaningMn;
};

/** Reports a mistake in the dictionary entry `item` to the editor. */
const EntryReportDialog = ({item, onSaved, onDismiss}) => {
  const {control, handleSubmit} = useForm({
    mode: 'onChange',
    defaultValues: {
      reason: 'meaning',
      meaningMn: item.ownMeaningMn ?? '',
      comment: '',
    },
  });
  const {
    field: {value: reason, onChange: setReason},
  } = useController({control, name: 'reason'});
  const submission = useExclusiveMutation(
    useLocalMutation(
      (database, values) => saveReport(database, item.id, values),
      {
        onSuccess: ownMeaningMn => {
          showToast(ownMeaningMn ? strings.savedWithMeaning : strings.saved);
          onSaved?.();
          onDismiss();
        },
      },
    ),
  );
  const submitForm = handleSubmit(values => submission.mutate(values));
  const fieldName = reason === 'meaning' ? 'meaningMn' : 'comment';
  return (
    <Dialog
      title={strings.formatTitle(item.headword)}
      action={{
        label: strings.submit,
        isLoading: submission.isPending,
        onPress: submitForm,
      }}
      onDismiss={onDismiss}>
      <ChipGroup
        label={strings.reason}
        options={REASON_OPTIONS}
        value={reason}
        onChange={setReason}
      />
      <FormField
        key={fieldName}
        control={control}
        name={fieldName}
        rules={{validate: validateComment}}
        {...strings.fields[fieldName]}
        background="background"
        autoCapitalize="none"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
    </Dialog>
  );
};

export default EntryReportDialog;
