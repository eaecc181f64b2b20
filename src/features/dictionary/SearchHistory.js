import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import ClearHistoryDialog from '../../components/ClearHistoryDialog';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import wordStrings from '../../components/words/strings';
import {GAP} from '../../theme';
import strings from './strings';

const SearchHistory = ({history, onSelect, onClear}) => {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={styles.container}>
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
        <ClearHistoryDialog
          onConfirm={onClear}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {paddingBottom: GAP},
  header: {alignItems: 'center', flexDirection: 'row', marginRight: -12},
  title: {flex: 1},
});

export default SearchHistory;
