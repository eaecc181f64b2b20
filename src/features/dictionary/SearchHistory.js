import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import StateMessage from '../../components/StateMessage';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import wordStrings from '../../components/words/strings';
import {useSearchHistory} from '../../hooks/useSearchHistory';
import ScrollArea from './ScrollArea';
import strings from './strings';

const SearchHistory = ({lang, onSelect}) => {
  const {history, clearHistory} = useSearchHistory();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmClearing = () => {
    setIsConfirming(false);
    clearHistory();
  };

  if (history.length === 0) {
    return (
      <ScrollArea>
        <StateMessage
          pose="default"
          title={strings.introTitle}
          message={strings.introMessages[lang]}
        />
      </ScrollArea>
    );
  }
  return (
    <ScrollArea>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {strings.historyTitle}
        </Text>
        <Button
          variant="text"
          label={strings.clearHistory}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ListCard>
        {history.map(entry => (
          <ListRow
            key={entry.id}
            icon="history"
            title={entry.query}
            onPress={() => onSelect(entry)}>
            <Tag label={wordStrings.languages[entry.lang]} />
          </ListRow>
        ))}
      </ListCard>
      {isConfirming && (
        <Dialog
          title={strings.clearHistoryTitle}
          action={{
            label: strings.confirmClearHistory,
            variant: 'danger',
            onPress: confirmClearing,
          }}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </ScrollArea>
  );
};

const styles = StyleSheet.create({
  header: {alignItems: 'center', flexDirection: 'row', marginRight: -12},
  title: {flex: 1},
});

export default SearchHistory;
