import {useNavigation} from '@react-navigation/native';
import {keepPreviousData} from '@tanstack/react-query';
import QueryView from '../../components/QueryView';
import StateMessage from '../../components/StateMessage';
import {searchItems} from '../../db/wordLookup';
import {validateHeadword} from '../../domain/words';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import {ROUTES} from '../../navigation/routes';
import ScrollArea from './ScrollArea';
import strings from './strings';

/** Returns the language that has results at any level, preferring `lang`, or null. */
const findMatchingLanguage = async (database, {query, lang}) => {
  for (const candidate of [lang, lang === 'zh' ? 'en' : 'zh']) {
    const items = await searchItems(database, {
      query,
      lang: candidate,
      limit: 1,
    });
    if (items.length > 0) {
      return candidate;
    }
  }
  return null;
};

const NoResults = ({search: {query, lang}, onChangeFilter}) => {
  const navigation = useNavigation();
  const languageQuery = useLocalQuery(
    ['matchingLanguage', query, lang],
    database => findMatchingLanguage(database, {query, lang}),
    {placeholderData: keepPreviousData},
  );
  const openWordForm = () =>
    navigation.navigate(ROUTES.wordForm, {
      lang,
      headword: validateHeadword(query, lang) === true ? query : '',
    });

  const renderMessage = matchingLang => {
    if (!matchingLang) {
      return (
        <StateMessage
          title={strings.noResultsTitle}
          message={strings.noResultsMessage}
          action={{
            label: strings.addOwnWord,
            icon: 'plus',
            onPress: openWordForm,
          }}
        />
      );
    }
    const [title, label] =
      matchingLang === lang
        ? [strings.otherLevelsTitle, strings.showAllLevels]
        : [
            strings.otherLanguageTitles[matchingLang],
            strings.showOtherLanguage[matchingLang],
          ];
    const onPress = () => onChangeFilter({lang: matchingLang, level: null});
    return (
      <StateMessage pose="default" title={title} action={{label, onPress}} />
    );
  };

  return (
    <ScrollArea>
      <QueryView query={languageQuery} skeletonHeights={[72, 72, 72]}>
        {renderMessage}
      </QueryView>
    </ScrollArea>
  );
};

export default NoResults;
