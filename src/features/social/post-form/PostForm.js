import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {Keyboard, StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import ErrorBanner from '../../../components/ErrorBanner';
import FormField from '../../../components/FormField';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import {getPostLength, MAX_POST_LENGTH} from '../../../domain/posts';
import {useIsCompact} from '../../../hooks/useIsCompact';
import {FONTS} from '../../../theme';
import AttachmentField from './AttachmentField';
import ResultPickerSheet from './ResultPickerSheet';
import strings from './strings';
import {usePostForm} from './usePostForm';
import WordPicker from './WordPicker';

const PostForm = ({userId, defaultValues}) => {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const {control, publication, submitPost} = usePostForm(userId, defaultValues);
  const {
    field: {value: attachment, onChange: setAttachment},
  } = useController({control, name: 'attachment'});
  const length = getPostLength(useWatch({control, name: 'text'}));
  const isTooLong = length > MAX_POST_LENGTH;
  const [picker, setPicker] = useState(null);

  const openPicker = name => {
    Keyboard.dismiss();
    setPicker(name);
  };
  const closePicker = () => setPicker(null);
  const selectAttachment = value => {
    setAttachment(value);
    closePicker();
  };

  if (picker === 'word') {
    return <WordPicker onSelect={selectAttachment} onDismiss={closePicker} />;
  }
  return (
    <Screen
      header={<ScreenHeader title={strings.title} onBack={navigation.goBack} />}
      footer={
        <>
          <ErrorBanner error={publication.error} onRetry={submitPost} />
          <Button
            label={strings.publish}
            disabled={isTooLong || (length === 0 && !attachment)}
            isLoading={publication.isPending}
            onPress={submitPost}
          />
        </>
      }>
      <FormField
        control={control}
        name="text"
        multiline
        autoFocus
        isLabelHidden
        label={strings.text}
        placeholder={strings.placeholder}
        hint={strings.formatHint(length, MAX_POST_LENGTH)}
        error={isTooLong && strings.formatTooLong(length, MAX_POST_LENGTH)}
        style={[styles.input, !isCompact && styles.tallInput]}
      />
      <AttachmentField
        attachment={attachment}
        onOpenPicker={openPicker}
        onRemove={() => setAttachment(null)}
      />
      {picker === 'result' && (
        <ResultPickerSheet
          onSelect={selectAttachment}
          onDismiss={closePicker}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  input: {fontFamily: FONTS.reading, maxHeight: 200},
  tallInput: {minHeight: 200},
});

export default PostForm;
