import {StyleSheet, View} from 'react-native';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {GAP} from '../../../theme';
import Avatar from './Avatar';

/** An avatar, a username and a caption, with the controls in `children` at the right. */
const UserRow = ({username, caption, onPress, children}) => {
  const Container = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container onPress={onPress} style={styles.user}>
        <Avatar username={username} />
        <View style={styles.labels}>
          <Text variant="label" numberOfLines={1}>
            {username}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {caption}
          </Text>
        </View>
      </Container>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', paddingRight: 8},
  user: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: GAP,
    paddingLeft: 16,
    paddingRight: 4,
    paddingVertical: 12,
  },
  labels: {flex: 1},
});

export default UserRow;
