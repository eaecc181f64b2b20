import {StyleSheet, View} from 'react-native';
import Text from '../../../components/Text';
import {RADIUS, useColors} from '../../../theme';

const COLOR_NAMES = ['coral', 'green', 'yellow', 'cyan', 'brand'];

const getColorName = username => {
  const checksum = [...username].reduce(
    (sum, char) => sum + char.charCodeAt(0),
    0,
  );
  return COLOR_NAMES[checksum % COLOR_NAMES.length];
};

const Avatar = ({username}) => (
  <View
    aria-hidden
    style={[
      styles.avatar,
      {backgroundColor: useColors()[getColorName(username)]},
    ]}>
    <Text variant="label" color="onAccent" allowFontScaling={false}>
      {username[0].toUpperCase()}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
});

export default Avatar;
