import {View} from 'react-native';
import LegalLinks from '../../components/LegalLinks';
import Text from '../../components/Text';
import strings from './strings';

const TermsNotice = () => (
  <View>
    <Text variant="caption" align="center">
      {strings.termsNotice}
    </Text>
    <LegalLinks />
  </View>
);

export default TermsNotice;
