import {CommonActions, useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useNotificationPermission} from '../../hooks/useNotificationPermission';
import {useSettings} from '../../hooks/useSettings';
import {useStudyDay} from '../../hooks/useStudyDay';
import {ROUTES} from '../../navigation/routes';
import {savePushToken} from '../../services/api/account';
import {OFFLINE_ERROR_CODE} from '../../services/api/client';
import {addForegroundListener} from '../../services/retryTriggers';
import {useServices} from '../../services/ServicesContext';

const TOKEN_RETRY_DELAY_MS = 5 * 60 * 1000;

// A reminder fires on a day without study, so a review that is still open is outdated.
const createReviewAction = state => {
  const routes = [
    ...state.routes.filter(route => route.name !== ROUTES.review),
    {name: ROUTES.review},
  ];
  return CommonActions.reset({routes, index: routes.length - 1});
};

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
    const subscription = addForegroundListener(refreshPermission);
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
    () => push.onReceive(() => navigation.dispatch(createReviewAction)),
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
