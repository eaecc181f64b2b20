import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import sharedStrings from '../../components/strings';
import {ROUTES} from '../../navigation/routes';
import {MIN_TARGET_SIZE, RADIUS} from '../../theme';
import strings from './strings';

const TermsNotice = () => {
  const navigation = useNavigation();
  return (
    <View>
      <Text variant="caption" align="center">
        {strings.termsNotice}
      </Text>
      <View style={styles.links}>
        {['terms', 'privacy'].map(document => (
          <Touchable
            key={document}
            role="link"
            onPress={() => navigation.navigate(ROUTES.legal, {document})}
            style={styles.link}>
            <Text variant="captionBold" color="primary">
              {sharedStrings.legalTitles[document]}
            </Text>
          </Touchable>
        ))}
      </View>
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

export default TermsNotice;
