import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useNotificationPermission} from '../../hooks/useNotificationPermission';
import {useSettings} from '../../hooks/useSettings';
import {useStudyDay} from '../../hooks/useStudyDay';
import {ROUTES} from '../../navigation/routes';
import {savePushToken} from '../../services/api/account';
import {OFFLINE_ERROR_CODE} from '../../services/api/client';
import {useServices} from '../../services/ServicesContext';

const TOKEN_RETRY_DELAY_MS = 5 * 60 * 1000;

/** Keeps the phone's reminders in step with the settings and today's study. Renders nothing. */
const ReminderObserver = () => {
  const {apiClient, push} = useServices();
  const navigation = useNavigation();
  const {notificationsEnabled, reminderTime, timezone} = useSettings();
  const {hasPermission, refreshPermission} = useNotificationPermission();
  const {today, hasStudiedToday} = useStudyDay();

  useEffect(() => {
    if (notificationsEnabled) {
      push.requestInitialPermission().then(() => refreshPermission());
    }
  }, [push, notificationsEnabled, refreshPermission]);

  // Permission can change in the system's settings.
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && refreshPermission(),
    );
    return () => subscription.remove();
  }, [refreshPermission]);

  // Reminders are scheduled at absolute times, so a change of `timezone` replaces them.
  useEffect(() => {
    if (!notificationsEnabled) {
      push.cancelReminders();
    } else if (hasPermission && today) {
      push.schedule(reminderTime, {hasStudiedToday});
    }
  }, [
    push,
    notificationsEnabled,
    hasPermission,
    reminderTime,
    timezone,
    today,
    hasStudiedToday,
  ]);

  useEffect(
    () =>
      push.onReceive(() =>
        navigation.navigate(ROUTES.review, undefined, {merge: true, pop: true}),
      ),
    [push, navigation],
  );

  useQuery({
    queryKey: ['pushToken'],
    queryFn: async () => savePushToken(apiClient, await push.register()),
    enabled: notificationsEnabled && hasPermission === true,
    retry: (_, error) => error.code === OFFLINE_ERROR_CODE,
    retryDelay: TOKEN_RETRY_DELAY_MS,
    staleTime: Infinity,
  });

  return null;
};

export default ReminderObserver;
