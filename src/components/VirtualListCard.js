import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {GAP, PAGE_MARGIN, RADIUS, useColors} from '../theme';

/** A ListCard of any length that fills a non-scrollable Screen. Other props go to the FlashList. */
const VirtualListCard = ({rows, renderRow, ...props}) => {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <FlashList
        data={rows}
        keyExtractor={row => row.id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        onEndReachedThreshold={1}
        contentContainerStyle={styles.content}
        renderItem={({item, index}) => (
          <View
            style={[
              styles.row,
              {backgroundColor: colors.surface},
              index === 0 && styles.firstRow,
              index === rows.length - 1 && styles.lastRow,
            ]}>
            {index > 0 && <Divider bold horizontalInset />}
            {renderRow(item)}
          </View>
        )}
        {...props}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1, marginBottom: -GAP, marginHorizontal: -PAGE_MARGIN},
  content: {paddingBottom: GAP, paddingHorizontal: PAGE_MARGIN},
  row: {overflow: 'hidden'},
  firstRow: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});

export default VirtualListCard;
