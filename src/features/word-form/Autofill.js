import {Keyboard} from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import ListCard from '../../components/ListCard';
import Sheet from '../../components/Sheet';
import WordRow from '../../components/WordRow';
import {convertEntry} from '../../db/studyItems';
import {validateHeadword} from '../../domain/words';
import strings from './strings';
import {useAutofill} from './useAutofill';

const Autofill = ({form, lang, headword}) => {
  const {lookup, selectEntry} = useAutofill(form);
  const {data, error} = lookup.variables?.headword === headword ? lookup : {};
  const startLookup = () => {
    Keyboard.dismiss();
    lookup.mutate({lang, headword});
  };
  return (
    <>
      <Button
        variant="text"
        icon="auto-fix"
        label={strings.autofill}
        disabled={validateHeadword(headword, lang) !== true}
        isLoading={lookup.isPending}
        onPress={startLookup}
      />
      <ErrorBanner error={error} onRetry={startLookup} />
      {data?.fields?.sourceEntryId === null && (
        <Banner
          message={
            data.fields.reading ? strings.readingOnly : strings.readingMissing
          }
        />
      )}
      {data?.candidates && (
        <Sheet title={strings.selectEntry} onDismiss={lookup.reset}>
          <ListCard>
            {data.candidates.map(entry => (
              <WordRow
                key={entry.id}
                item={convertEntry(entry)}
                onPress={() => selectEntry(entry)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
};

export default Autofill;
