import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** Pauses when the app leaves the foreground or another screen covers the game. */
export const usePause = () => {
  const navigation = useNavigation();
  const [isPaused, setIsPaused] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        setIsPaused(true);
      }
    });
    return () => subscription.remove();
  }, []);
  useEffect(
    () => navigation.addListener('blur', () => setIsPaused(true)),
    [navigation],
  );
  return {
    isPaused,
    pauseGame: () => setIsPaused(true),
    resumeGame: () => setIsPaused(false),
  };
};
