import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/**
 * Returns the keyboard's height above the bottom safe-area inset. Unlike KeyboardAvoidingView, it
 * counts a keyboard that opened before the caller mounted.
 */
export const useKeyboardInset = () => {
  const {bottom} = useSafeAreaInsets();
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics().height : 0,
  );
  useEffect(() => {
    const handleShow = event => setHeight(event.endCoordinates.height);
    const handleHide = () => setHeight(0);
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  // Only iOS includes the safe-area inset in the reported height.
  return Platform.OS === 'ios' ? Math.max(0, height - bottom) : height;
};
