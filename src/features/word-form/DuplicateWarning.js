import Banner from '../../components/Banner';
import {listWordsByHeadwords} from '../../db/words';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import strings from './strings';

/** Turn `isEnabled` off during a save, so that the saved word is not its own duplicate. */
const DuplicateWarning = ({wordId, lang, headword, isEnabled}) => {
  const {data: words = []} = useLocalQuery(
    ['wordsByHeadword', lang, headword],
    database => listWordsByHeadwords(database, {lang, headwords: [headword]}),
    {enabled: isEnabled && headword !== ''},
  );
  return (
    words.some(word => word.id !== wordId) && (
      <Banner icon="alert-outline" message={strings.duplicateWarning} />
    )
  );
};

export default DuplicateWarning;
