import {StyleSheet} from 'react-native';
import ErrorBanner from '../../components/ErrorBanner';
import FormField from '../../components/FormField';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import {useIsCompact} from '../../hooks/useIsCompact';
import {FONTS} from '../../theme';
import strings from './strings';

const ImportForm = ({control, error, onPickFile}) => (
  <>
    <ErrorBanner error={error} />
    <FormField
      multiline
      control={control}
      name="text"
      label={strings.listLabel}
      placeholder={strings.listPlaceholder}
      hint={strings.listHint}
      autoCapitalize="none"
      style={[styles.input, {height: useIsCompact() ? 168 : 300}]}
    />
    <ListCard>
      <ListRow
        icon="file-import"
        color="green"
        title={strings.pickFile}
        description={strings.fileHint}
        onPress={onPickFile}
      />
    </ListCard>
  </>
);

const styles = StyleSheet.create({
  input: {fontFamily: FONTS.reading},
});

export default ImportForm;
