import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import strings from '../../components/strings';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {ROUTES} from '../../navigation/routes';
import {MIN_TARGET_SIZE, RADIUS} from '../../theme';

const LegalLinks = () => {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {['terms', 'privacy'].map(document => (
        <Touchable
          key={document}
          role="link"
          onPress={() => navigation.navigate(ROUTES.legal, {document})}
          style={styles.link}>
          <Text variant="captionBold" size={12} color="primary" align="center">
            {strings.legalTitles[document]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', marginVertical: -8},
  link: {
    borderRadius: RADIUS.button,
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
  },
});

export default LegalLinks;
