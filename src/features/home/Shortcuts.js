import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import ShortcutTile from '../../components/ShortcutTile';
import {useSettings} from '../../hooks/useSettings';
import {ROUTES} from '../../navigation/routes';
import {GAP} from '../../theme';
import strings from './strings';

const Shortcut = ({route, ...props}) => {
  const navigation = useNavigation();
  return <ShortcutTile {...props} onPress={() => navigation.navigate(route)} />;
};

const Shortcuts = () => {
  const {targets} = useSettings();
  return (
    <View style={styles.row}>
      <Shortcut
        route={ROUTES.games}
        icon="gamepad-variant"
        color="coral"
        label={strings.games}
      />
      {targets.includes('zh') && (
        <Shortcut
          route={ROUTES.writing}
          icon="brush"
          color="green"
          label={strings.writing}
        />
      )}
      <Shortcut
        route={ROUTES.reels}
        icon="play-box-multiple"
        color="yellow"
        label={strings.reels}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: GAP},
});

export default Shortcuts;
