import {useFieldArray} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FormField from '../../components/FormField';
import IconButton from '../../components/IconButton';
import {
  MAX_EXAMPLE_COUNT,
  normalizeText,
  validateExample,
} from '../../domain/words';
import {GAP} from '../../theme';
import strings from './strings';

const validateExampleText = (text, translation = '') =>
  normalizeText(translation) && !normalizeText(text)
    ? strings.exampleRequired
    : validateExample(text);

const ExampleFields = ({control}) => {
  const {fields, append, remove} = useFieldArray({control, name: 'examples'});
  return (
    <>
      {fields.map((field, index) => (
        <Card key={field.id} style={styles.card}>
          <FormField
            control={control}
            name={`examples.${index}.text`}
            rules={{
              validate: (text = '', {examples}) =>
                validateExampleText(text, examples[index]?.mn),
            }}
            label={strings.formatExample(index + 1)}
            isWrapping
            background="background">
            <IconButton
              icon="close"
              label={strings.formatRemoveExample(index + 1)}
              onPress={() => remove(index)}
            />
          </FormField>
          <FormField
            control={control}
            name={`examples.${index}.mn`}
            rules={{
              validate: (text = '') => validateExample(text),
              deps: `examples.${index}.text`,
            }}
            label={strings.formatTranslation(index + 1)}
            isWrapping
            background="background"
          />
        </Card>
      ))}
      {fields.length < MAX_EXAMPLE_COUNT && (
        <Button
          variant="text"
          icon="plus"
          label={strings.addExample}
          onPress={() => append({text: '', mn: ''})}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: {gap: 8, padding: GAP},
});

export default ExampleFields;
