import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import IconButton from '../../components/IconButton';
import MascotPrompt from '../../components/MascotPrompt';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import sharedStrings from '../../components/strings';
import Text from '../../components/Text';
import UnsavedChangesGuard from '../../components/words/UnsavedChangesGuard';
import {
  detectTextLanguage,
  MAX_TEXT_LENGTH,
} from '../../domain/reader/pastedText';
import {useIsCompact} from '../../hooks/useIsCompact';
import AnnotatedText from './AnnotatedText';
import strings from './strings';

const countCharacters = text => [...text.trim()].length;

const validateText = text => {
  const length = countCharacters(text);
  if (length > MAX_TEXT_LENGTH) {
    return strings.formatTooLong(length, MAX_TEXT_LENGTH);
  }
  return detectTextLanguage(text) !== null || strings.noWords;
};

const TextReaderScreen = ({navigation}) => {
  const isCompact = useIsCompact();
  const {control, handleSubmit, reset, formState} = useForm({
    defaultValues: {text: ''},
  });
  const text = useWatch({control, name: 'text'});
  const [isReading, setIsReading] = useState(false);
  const submitForm = handleSubmit(values => {
    reset(values);
    setIsReading(true);
  });

  if (isReading) {
    return <AnnotatedText text={text} onEdit={() => setIsReading(false)} />;
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title={sharedStrings.toolTitles.textReader}
          onBack={navigation.goBack}>
          {text !== '' && (
            <IconButton
              icon="eraser"
              label={strings.clear}
              style={styles.clearButton}
              onPress={() => reset({text: ''})}
            />
          )}
        </ScreenHeader>
      }
      footer={<Button label={strings.analyze} onPress={submitForm} />}>
      <MascotPrompt>
        <Text size={15}>{strings.prompt}</Text>
      </MascotPrompt>
      <FormField
        multiline
        isLabelHidden
        control={control}
        name="text"
        rules={{validate: validateText}}
        label={strings.text}
        placeholder={strings.placeholder}
        hint={strings.formatLength(countCharacters(text), MAX_TEXT_LENGTH)}
        autoCorrect={false}
        style={isCompact ? styles.compactInput : styles.input}
      />
      <UnsavedChangesGuard hasChanges={formState.isDirty} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  clearButton: {marginRight: -12},
  input: {height: 360},
  compactInput: {height: 200},
});

export default TextReaderScreen;
