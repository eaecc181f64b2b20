import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import ListRow from '../../components/ListRow';
import {useSettings, useSettingsMutation} from '../../hooks/useSettings';
import strings from './strings';

const NotificationsRow = () => {
  const {notificationsEnabled} = useSettings();
  const settingsUpdate = useSettingsMutation();
  return (
    <ListRow
      role="switch"
      aria-checked={notificationsEnabled}
      icon="bell"
      color="yellow"
      title={strings.notifications}
      onPress={() =>
        settingsUpdate.mutate({notificationsEnabled: !notificationsEnabled})
      }>
      <View aria-hidden style={styles.indicator}>
        <Switch value={notificationsEnabled} />
      </View>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  indicator: {pointerEvents: 'none'},
});

export default NotificationsRow;
