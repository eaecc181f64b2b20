import {useState} from 'react';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SearchField from '../../../components/SearchField';
import StateMessage from '../../../components/StateMessage';
import VirtualListCard from '../../../components/VirtualListCard';
import WordRow from '../../../components/WordRow';
import LanguageToggle from '../../../components/words/LanguageToggle';
import {listRecentItems} from '../../../db/postAttachments';
import {searchItems} from '../../../db/wordLookup';
import {normalizeText} from '../../../domain/words';
import {useBackButton} from '../../../hooks/useBackButton';
import {useLocalListQuery} from '../../../hooks/useLocalListQuery';
import {useSettings} from '../../../hooks/useSettings';
import strings from './strings';

/** Lists the recently reviewed words, or the matches among own words and the dictionary. */
const WordPicker = ({onSelect, onDismiss}) => {
  const settings = useSettings();
  const [text, setText] = useState('');
  const [lang, setLang] = useState(settings.targets[0]);
  const query = normalizeText(text);
  const {listQuery, loadMoreRows} = useLocalListQuery(
    ['attachableWords', query, lang],
    (database, limit) =>
      query
        ? searchItems(database, {query, lang, level: null, settings, limit})
        : listRecentItems(database),
  );
  useBackButton(true, onDismiss);
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={strings.attachWord} onBack={onDismiss}>
          <LanguageToggle value={lang} onChange={setLang} />
        </ScreenHeader>
      }>
      <SearchField
        autoFocus
        label={strings.searchWord}
        value={text}
        onChangeText={setText}
      />
      <QueryView query={listQuery} skeletonHeights={[72, 72, 72]}>
        {items => (
          <VirtualListCard
            rows={items}
            renderRow={item => (
              <WordRow
                item={item}
                onPress={() => onSelect({cardId: item.id})}
              />
            )}
            onEndReached={loadMoreRows}
            ListEmptyComponent={
              <StateMessage
                title={query ? strings.noMatches : strings.noRecentWords}
                message={strings.searchHint}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default WordPicker;
