import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import Screen from '../../components/Screen';
import LanguageToggle from '../../components/words/LanguageToggle';
import wordStrings from '../../components/words/strings';
import UnsavedChangesGuard from '../../components/words/UnsavedChangesGuard';
import {saveWord} from '../../db/words';
import {
  normalizeHeadword,
  validateHeadword,
  validateMeaning,
  validateReading,
} from '../../domain/words';
import {useExclusiveMutation} from '../../hooks/useExclusiveMutation';
import {useLocalMutation} from '../../hooks/useLocalMutation';
import {showToast} from '../../store/uiStore';
import {FONTS} from '../../theme';
import Autofill from './Autofill';
import DuplicateWarning from './DuplicateWarning';
import ExampleFields from './ExampleFields';
import GroupsField from './GroupsField';
import strings from './strings';

const WordForm = ({header, defaultValues}) => {
  const navigation = useNavigation();
  const form = useForm({mode: 'onChange', defaultValues});
  const {
    control,
    formState: {isDirty, isValid},
  } = form;
  const [lang, headwordText] = useWatch({control, name: ['lang', 'headword']});
  const headword = normalizeHeadword(headwordText);
  const saving = useExclusiveMutation(
    useLocalMutation(saveWord, {
      onSuccess: () => showToast(strings.formatSaved(headword)),
    }),
  );
  // Runs after the render that turns the guard off.
  useEffect(() => {
    if (saving.isSuccess) {
      navigation.goBack();
    }
  }, [saving.isSuccess, navigation]);

  const selectLanguage = value => {
    if (value === lang) {
      return;
    }
    form.setValue('lang', value);
    form.setValue(
      'groupIds',
      value === defaultValues.lang ? defaultValues.groupIds : [],
    );
    if (headword) {
      form.trigger('headword');
    }
  };

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={wordStrings.save}
          disabled={!isValid}
          isLoading={saving.isPending || saving.isSuccess}
          onPress={form.handleSubmit(values => saving.mutate(values))}
        />
      }>
      <LanguageToggle value={lang} onChange={selectLanguage} />
      <FormField
        control={control}
        name="headword"
        rules={{
          validate: (text, values) => validateHeadword(text, values.lang),
          onChange: () => form.setValue('sourceEntryId', null),
        }}
        label={strings.headwordLabels[lang]}
        autoCapitalize="none"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('reading')}
        style={lang === 'zh' && styles.han}
      />
      <DuplicateWarning
        wordId={defaultValues.id}
        lang={lang}
        headword={headword}
        isEnabled={!saving.isPending && !saving.isSuccess}
      />
      <Autofill form={form} lang={lang} headword={headword} />
      <FormField
        control={control}
        name="reading"
        rules={{validate: (text, values) => validateReading(text, values.lang)}}
        label={strings.readingLabels[lang]}
        hint={strings.readingHints[lang]}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('meaningMn')}
        style={styles.reading}
      />
      <FormField
        control={control}
        name="meaningMn"
        rules={{validate: validateMeaning}}
        label={strings.meaning}
        isWrapping
        autoCapitalize="none"
      />
      <ExampleFields control={control} />
      <GroupsField control={control} lang={lang} />
      <UnsavedChangesGuard hasChanges={isDirty && !saving.isSuccess} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  han: {fontFamily: FONTS.han},
  reading: {fontFamily: FONTS.reading},
});

export default WordForm;
