import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import IconBadge from '../../components/IconBadge';
import Text from '../../components/Text';
import {useSettings} from '../../hooks/useSettings';
import {ROUTES} from '../../navigation/routes';
import {GAP} from '../../theme';
import strings from './strings';

const Shortcut = ({route, icon, color, label}) => {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate(route)} style={styles.shortcut}>
      <IconBadge icon={icon} color={color} />
      <Text variant="captionBold" size={14} align="center">
        {label}
      </Text>
    </Card>
  );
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
  shortcut: {alignItems: 'center', flex: 1, gap: 8, paddingHorizontal: 2},
});

export default Shortcuts;
