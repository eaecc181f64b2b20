import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import ChipRow from '../../components/ChipRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SearchField from '../../components/SearchField';
import LanguageToggle from '../../components/words/LanguageToggle';
import {formatLevel, LEVELS} from '../../domain/levels';
import {normalizeText} from '../../domain/words';
import {useSearchHistory} from '../../hooks/useSearchHistory';
import {useSettings} from '../../hooks/useSettings';
import {ROUTES} from '../../navigation/routes';
import EmptyQueryView from './EmptyQueryView';
import SearchResults from './SearchResults';
import strings from './strings';

const MIN_FULL_TITLE_WIDTH = 360;

const listLevelOptions = lang => [
  {value: null, label: strings.allLevels},
  ...LEVELS.map(level => ({value: level, label: formatLevel(lang, level)})),
];

const DictionaryScreen = ({navigation}) => {
  const {targets} = useSettings();
  const {saveSearch} = useSearchHistory();
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_FULL_TITLE_WIDTH;
  const [text, setText] = useState('');
  const [{lang, level}, setFilter] = useState({lang: targets[0], level: null});
  const query = normalizeText(text);
  const search = {query, lang, level};

  const selectLanguage = value => setFilter({lang: value, level: null});
  const recordSearch = () => {
    if (query) {
      saveSearch({query, lang});
    }
  };
  const openItem = item => {
    recordSearch();
    navigation.navigate(ROUTES.wordDetail, {cardId: item.id});
  };
  const repeatSearch = entry => {
    setText(entry.query);
    selectLanguage(entry.lang);
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={isNarrow ? strings.compactTitle : strings.title}>
          <LanguageToggle value={lang} onChange={selectLanguage} />
        </ScreenHeader>
      }>
      <SearchField
        label={strings.search}
        placeholder={strings.placeholders[lang]}
        value={text}
        onChangeText={setText}
        onSubmitEditing={recordSearch}
      />
      <ChipRow
        options={listLevelOptions(lang)}
        value={level}
        onChange={value => setFilter({lang, level: value})}
      />
      {query ? (
        <SearchResults
          search={search}
          onOpenItem={openItem}
          onChangeFilter={setFilter}
        />
      ) : (
        <EmptyQueryView
          search={search}
          onOpenItem={openItem}
          onRepeatSearch={repeatSearch}
        />
      )}
    </Screen>
  );
};

export default DictionaryScreen;
