import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useKeyboardInset} from '../hooks/useKeyboardInset';
import {hideToast, useUiStore} from '../store/uiStore';
import {RADIUS} from '../theme';
import Text from './Text';

const DURATION_MS = 4000;
// Clears the tab bar with a primary button above it, and a footer of two buttons.
const BOTTOM_OFFSET = 136;

/** Renders the message of `showToast`. */
const Toast = () => {
  const toast = useUiStore(state => state.toast);
  const bottom = BOTTOM_OFFSET + useKeyboardInset();
  return (
    toast && (
      <Snackbar
        key={toast.message}
        visible
        action={toast.action}
        duration={DURATION_MS}
        onDismiss={hideToast}
        style={styles.snackbar}
        wrapperStyle={[styles.wrapper, {bottom}]}>
        <Text size={14} color="surface">
          {toast.message}
        </Text>
      </Snackbar>
    )
  );
};

const styles = StyleSheet.create({
  wrapper: {paddingHorizontal: 12},
  snackbar: {borderRadius: RADIUS.button},
});

export default Toast;
