import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';
import {getStartOfNextDay} from '../domain/dates';

/** Calls `onChange` when the local day changes: at midnight, or while the app was suspended. */
export const useDateChange = onChange => {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    let dayEnd = getStartOfNextDay(Date.now());
    let timer;
    const checkDate = () => {
      const currentDayEnd = getStartOfNextDay(Date.now());
      if (currentDayEnd !== dayEnd) {
        dayEnd = currentDayEnd;
        handleChange();
      }
      clearTimeout(timer);
      timer = setTimeout(checkDate, dayEnd - Date.now());
    };
    checkDate();
    const subscription = AppState.addEventListener('change', checkDate);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);
};
