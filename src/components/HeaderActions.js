import {StyleSheet, View} from 'react-native';

/** The IconButtons of a ScreenHeader, with the last icon aligned to the page margin. */
const HeaderActions = ({children}) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', marginRight: -12},
});

export default HeaderActions;
