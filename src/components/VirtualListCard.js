import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {GAP, PAGE_MARGIN, RADIUS, useColors} from '../theme';
import Text from './Text';

const isCardRow = row => row !== undefined && !row.sectionTitle;

const CardRow = ({isFirst, isLast, children}) => (
  <View
    style={[
      styles.row,
      {backgroundColor: useColors().surface},
      isFirst && styles.firstRow,
      isLast && styles.lastRow,
    ]}>
    {!isFirst && <Divider bold horizontalInset />}
    {children}
  </View>
);

/**
 * A ListCard of any length that fills a non-scrollable Screen. A row `{id, sectionTitle}` is a
 * heading that starts a new card. Other props go to the FlashList.
 */
const VirtualListCard = ({rows, renderRow, ...props}) => (
  <View style={styles.container}>
    <FlashList
      data={rows}
      keyExtractor={row => row.id}
      getItemType={row => (isCardRow(row) ? 'row' : 'heading')}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
      renderItem={({item, index}) =>
        isCardRow(item) ? (
          <CardRow
            isFirst={!isCardRow(rows[index - 1])}
            isLast={!isCardRow(rows[index + 1])}>
            {renderRow(item)}
          </CardRow>
        ) : (
          <Text role="heading" variant="heading" style={styles.sectionTitle}>
            {item.sectionTitle}
          </Text>
        )
      }
      {...props}
    />
  </View>
);

const styles = StyleSheet.create({
  container: {flex: 1, marginBottom: -GAP, marginHorizontal: -PAGE_MARGIN},
  content: {paddingBottom: GAP, paddingHorizontal: PAGE_MARGIN},
  sectionTitle: {paddingBottom: GAP, paddingTop: 16},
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
