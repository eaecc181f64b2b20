import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {ROUTES} from '../navigation/routes';
import {MIN_TARGET_SIZE, RADIUS} from '../theme';
import strings from './strings';
import Text from './Text';
import Touchable from './Touchable';

const LegalLinks = () => {
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {['terms', 'privacy'].map(document => (
        <Touchable
          key={document}
          role="link"
          onPress={() => navigation.navigate(ROUTES.legal, {document})}
          style={styles.link}>
          <Text variant="captionBold" color="primary">
            {strings.legalTitles[document]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -12,
  },
  link: {
    borderRadius: RADIUS.button,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 6,
  },
});

export default LegalLinks;
