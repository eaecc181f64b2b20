import {ScrollView, StyleSheet} from 'react-native';
import {GAP, PAGE_MARGIN} from '../../theme';

/** The scrolling area under the search box. */
const ScrollArea = ({children}) => (
  <ScrollView
    keyboardDismissMode="on-drag"
    keyboardShouldPersistTaps="handled"
    style={styles.container}
    contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  container: {marginBottom: -GAP, marginHorizontal: -PAGE_MARGIN},
  content: {flexGrow: 1, paddingBottom: GAP, paddingHorizontal: PAGE_MARGIN},
});

export default ScrollArea;
