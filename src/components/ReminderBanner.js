import {useNotificationPermission} from '../hooks/useNotificationPermission';
import {useSettings} from '../hooks/useSettings';
import {useStudyDay} from '../hooks/useStudyDay';
import Banner from './Banner';
import Button from './Button';
import sharedStrings from './strings';

const strings = sharedStrings.reminderBanner;

/** Replaces the daily notification while reminders are on and permission is refused. */
const ReminderBanner = () => {
  const {notificationsEnabled} = useSettings();
  const {hasPermission, requestPermission} = useNotificationPermission();
  const {hasStudiedToday} = useStudyDay();
  if (!notificationsEnabled || hasPermission !== false) {
    return null;
  }
  return (
    <Banner
      icon="bell-off-outline"
      message={hasStudiedToday ? strings.denied : strings.deniedBeforeStudy}>
      <Button
        variant="text"
        label={strings.allow}
        onPress={requestPermission}
      />
    </Banner>
  );
};

export default ReminderBanner;
