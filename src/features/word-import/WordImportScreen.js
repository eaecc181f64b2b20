import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StateMessage from '../../components/StateMessage';
import GroupDialog from '../../components/words/GroupDialog';
import wordStrings from '../../components/words/strings';
import UnsavedChangesGuard from '../../components/words/UnsavedChangesGuard';
import {importItems, previewImport} from '../../db/wordImport';
import {useAccount} from '../../hooks/useAccount';
import {useBackButton} from '../../hooks/useBackButton';
import {useExclusiveMutation} from '../../hooks/useExclusiveMutation';
import {useLocalMutation} from '../../hooks/useLocalMutation';
import {ROUTES} from '../../navigation/routes';
import {useServices} from '../../services/ServicesContext';
import ImportForm from './ImportForm';
import ImportPreview from './ImportPreview';
import strings from './strings';

const WordImportScreen = ({navigation, route}) => {
  const {groupId} = route.params ?? {};
  const {database} = useAccount();
  const {filePicker} = useServices();
  const [progress, setProgress] = useState(0);
  const [isNamingGroup, setIsNamingGroup] = useState(false);
  const {
    control,
    getValues,
    formState: {isDirty},
  } = useForm({defaultValues: {text: ''}});
  const previewMutation = useExclusiveMutation(
    useMutation({
      // `readSource` returns `{text, name?}`, or null when the file picker is cancelled.
      mutationFn: async readSource => {
        const source = await readSource();
        return (
          source && {
            ...(await previewImport(database, {text: source.text, groupId})),
            name: source.name?.replace(/\.\w+$/, ''),
          }
        );
      },
    }),
  );
  const importMutation = useExclusiveMutation(useLocalMutation(importItems));
  const preview = previewMutation.data;
  const savedGroupId = importMutation.data;
  useBackButton(Boolean(preview), previewMutation.reset);
  useEffect(() => {
    if (savedGroupId) {
      navigation.popTo(ROUTES.deckDetail, {deck: {groupId: savedGroupId}});
    }
  }, [savedGroupId, navigation]);

  const startImport = target => {
    setIsNamingGroup(false);
    setProgress(0);
    importMutation.mutate({...preview, ...target, onProgress: setProgress});
  };

  if (importMutation.isPending || importMutation.isSuccess) {
    return (
      <Screen>
        <StateMessage pose="default" title={strings.importing}>
          <ProgressBar progress={progress} style={styles.progressBar} />
        </StateMessage>
      </Screen>
    );
  }

  const getPrimaryAction = () => {
    if (!preview) {
      return {
        label: strings.preview,
        isLoading: previewMutation.isPending,
        onPress: () => previewMutation.mutate(getValues),
      };
    }
    if (preview.items.length === 0) {
      return {label: strings.editList, onPress: previewMutation.reset};
    }
    return {
      label: strings.formatImport(preview.items.length),
      onPress: () =>
        groupId ? startImport({groupId}) : setIsNamingGroup(true),
    };
  };

  return (
    <Screen
      isScrollable={!preview}
      header={
        <ScreenHeader
          title={preview ? strings.preview : wordStrings.importList}
          onBack={preview ? previewMutation.reset : () => navigation.goBack()}
        />
      }
      footer={<Button {...getPrimaryAction()} />}>
      {preview ? (
        <ImportPreview preview={preview} />
      ) : (
        <ImportForm
          control={control}
          error={previewMutation.error}
          onPickFile={() => previewMutation.mutate(filePicker.pickTextFile)}
        />
      )}
      {isNamingGroup && preview && (
        <GroupDialog
          name={preview.name}
          lang={preview.lang}
          onSubmit={startImport}
          onDismiss={() => setIsNamingGroup(false)}
        />
      )}
      <UnsavedChangesGuard hasChanges={isDirty} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  progressBar: {alignSelf: 'stretch', marginTop: 8},
});

export default WordImportScreen;
