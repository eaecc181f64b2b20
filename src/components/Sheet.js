import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackButton} from '../hooks/useBackButton';
import {GAP, PAGE_MARGIN, RADIUS, useColors} from '../theme';
import IconButton from './IconButton';
import {SheetContext} from './SheetContext';
import strings from './strings';
import Text from './Text';

const Backdrop = ({style, ...props}) => (
  <BottomSheetBackdrop
    {...props}
    style={[style, {backgroundColor: useColors().backdrop}]}
    opacity={1}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    accessible={false}
    accessibilityRole="none"
    accessibilityLabel=""
    accessibilityHint=""
  />
);

// The library's own background and handle have English accessibility labels.
const Background = ({style}) => {
  const colors = useColors();
  return (
    <View
      style={[
        style,
        styles.background,
        {
          backgroundColor: colors.background,
          boxShadow: `0 -1px 0 ${colors.outline}`,
        },
      ]}
    />
  );
};

const Handle = () => (
  <View style={[styles.handle, {backgroundColor: useColors().outline}]} />
);

/** A bottom sheet, as tall as its content, shown while it is mounted. Put text inputs in a Dialog. */
const Sheet = ({title, onDismiss, children}) => {
  const insets = useSafeAreaInsets();
  useBackButton(true, onDismiss);
  return (
    <Portal>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={title}
        enablePanDownToClose
        topInset={insets.top + GAP}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={onDismiss}>
        <BottomSheetScrollView>
          <View
            aria-modal
            role="dialog"
            style={[
              styles.content,
              {paddingBottom: insets.bottom + PAGE_MARGIN},
            ]}>
            <View style={styles.header}>
              <Text
                role="heading"
                variant="heading"
                size={20}
                style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="close"
                label={strings.close}
                onPress={onDismiss}
              />
            </View>
            <SheetContext value>{children}</SheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
};

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
  },
  handle: {
    alignSelf: 'center',
    borderRadius: 2,
    height: 4,
    marginTop: 8,
    width: 40,
  },
  content: {gap: GAP, paddingHorizontal: PAGE_MARGIN},
  header: {alignItems: 'center', flexDirection: 'row', marginRight: -12},
  title: {flex: 1},
});

export default Sheet;
