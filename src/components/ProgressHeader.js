import {StyleSheet, View} from 'react-native';
import {PAGE_MARGIN} from '../theme';
import IconButton from './IconButton';
import ProgressBar from './ProgressBar';
import strings from './strings';
import Text from './Text';

/** The header of a full-screen session. `children` replaces the "count / totalCount" label. */
const ProgressHeader = ({
  count,
  totalCount,
  onClose,
  closeIcon = 'close',
  closeLabel = strings.close,
  children,
}) => (
  <View style={styles.header}>
    <IconButton icon={closeIcon} label={closeLabel} onPress={onClose} />
    <ProgressBar progress={count / totalCount} style={styles.progressBar} />
    {children ??
      (totalCount > 0 && (
        <Text variant="label" color="muted">{`${count} / ${totalCount}`}</Text>
      ))}
  </View>
);

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 60,
    paddingLeft: 8,
    paddingRight: PAGE_MARGIN,
  },
  progressBar: {flex: 1, marginRight: 12},
});

export default ProgressHeader;
