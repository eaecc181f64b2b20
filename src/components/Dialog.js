import {ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useKeyboardInset} from '../hooks/useKeyboardInset';
import {GAP, PAGE_MARGIN, useColors} from '../theme';
import Button from './Button';
import strings from './strings';
import Text from './Text';

/** A modal question, shown while it is mounted. `action` holds the props of its confirming Button. */
const Dialog = ({
  title,
  message,
  action,
  dismissLabel = strings.cancel,
  onDismiss,
  children,
}) => {
  const colors = useColors();
  const keyboardInset = useKeyboardInset();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={strings.closeDialog}
        style={{paddingBottom: keyboardInset}}
        contentContainerStyle={[
          styles.dialog,
          {backgroundColor: colors.surface},
        ]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading" size={20}>
            {title}
          </Text>
          {message && <Text>{message}</Text>}
          {children}
          <View style={[styles.actions, !action && styles.singleAction]}>
            {action && <Button {...action} />}
            <Button
              variant={action ? 'text' : 'primary'}
              label={dismissLabel}
              onPress={onDismiss}
            />
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
};

const styles = StyleSheet.create({
  // On iOS, Paper gives flexShrink to an outer view and maxHeight to an inner one, where a value
  // under 100% would clip the content.
  dialog: {
    borderRadius: 28,
    flexShrink: 1,
    marginHorizontal: PAGE_MARGIN,
    marginVertical: 16,
    maxHeight: '100%',
  },
  scrollView: {marginTop: 24},
  content: {gap: GAP, paddingBottom: 8, paddingHorizontal: PAGE_MARGIN},
  actions: {gap: 4, marginTop: 8},
  singleAction: {marginBottom: GAP},
});

export default Dialog;
