import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import FormField from '../../../components/FormField';
import {checkTypedAnswer, isLatinAnswer} from '../../../domain/typedAnswers';
import {FONTS} from '../../../theme';
import strings from './strings';

const MAX_ANSWER_LENGTH = 100;

/** Calls `onSubmit` with `{verdict, text?}`. */
const TypingForm = ({item, onSubmit}) => {
  const {control, handleSubmit} = useForm({defaultValues: {text: ''}});
  const submitForm = handleSubmit(({text}) =>
    onSubmit({text, verdict: checkTypedAnswer(item, text)}),
  );
  return (
    <>
      <FormField
        autoFocus
        isLabelHidden
        control={control}
        name="text"
        rules={{validate: text => isLatinAnswer(text) || strings.latinRequired}}
        label={strings.answerLabels[item.lang]}
        placeholder={strings.answerPlaceholders[item.lang]}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        maxLength={MAX_ANSWER_LENGTH}
        returnKeyType="done"
        onSubmitEditing={submitForm}
        style={styles.input}
      />
      <View style={styles.row}>
        <Button
          variant="outlined"
          label={strings.skip}
          style={styles.button}
          onPress={() => onSubmit({verdict: 'skipped'})}
        />
        <Button
          label={strings.check}
          style={styles.button}
          onPress={submitForm}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  input: {fontFamily: FONTS.reading},
  row: {flexDirection: 'row', gap: 8},
  button: {flex: 1, paddingHorizontal: 4},
});

export default TypingForm;
