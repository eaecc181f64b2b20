import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {Dialog as PaperDialog, Portal} from 'react-native-paper';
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
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <PaperDialog
            visible
            onDismiss={onDismiss}
            style={[styles.dialog, {backgroundColor: colors.surface}]}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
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
          </PaperDialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  dialog: {marginHorizontal: PAGE_MARGIN, maxHeight: '94%'},
  content: {gap: GAP, paddingBottom: 8, paddingHorizontal: PAGE_MARGIN},
  actions: {gap: 4, marginTop: 8},
  singleAction: {marginBottom: GAP},
});

export default Dialog;
