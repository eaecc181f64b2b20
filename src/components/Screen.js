import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GAP, PAGE_MARGIN, useColors} from '../theme';

/**
 * The frame of a screen: safe areas, page margins, a fixed `header`, and a `footer` that stays above
 * the keyboard. Pass `isScrollable={false}` when `children` holds its own list or fills the screen.
 */
const Screen = ({
  header,
  footer,
  isScrollable = true,
  contentStyle,
  children,
}) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // The bottom padding alone may overflow without hiding anything.
  const isContentClipped = isScrollable && contentHeight - GAP > viewportHeight;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, {backgroundColor: colors.background}]}>
      <View
        style={[
          styles.fill,
          {paddingBottom: bottomInset, paddingTop: insets.top},
        ]}>
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            onLayout={event =>
              setViewportHeight(event.nativeEvent.layout.height)
            }
            onContentSizeChange={(_, height) => setContentHeight(height)}
            contentContainerStyle={[styles.content, contentStyle]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.content, contentStyle]}>
            {children}
          </View>
        )}
        {footer && isContentClipped && <Divider bold />}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    gap: GAP,
    paddingBottom: GAP,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 4,
  },
  footer: {
    gap: 8,
    paddingBottom: GAP,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 8,
  },
});

export default Screen;
