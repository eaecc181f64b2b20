import {useIsFocused} from '@react-navigation/native';
import {LinearGradient} from 'expo-linear-gradient';
import {StatusBar} from 'expo-status-bar';
import {KeyboardAvoidingView, ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Banner from '../../components/Banner';
import {getErrorMessage} from '../../domain/errorMessages';
import {ROUTES} from '../../navigation/routes';
import {useSessionStore} from '../../store/sessionStore';
import {GAP, PAGE_MARGIN, RADIUS, useColors} from '../../theme';
import EmailForm from './EmailForm';
import SocialSignIn from './SocialSignIn';
import TermsNotice from './TermsNotice';
import WelcomeHero from './WelcomeHero';

const WelcomeScreen = ({navigation}) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const signOutCode = useSessionStore(state => state.signOutCode);
  return (
    <LinearGradient
      colors={[colors.brandLight, colors.brand, colors.brand]}
      style={styles.fill}>
      {/* The gradient is light in both themes. */}
      {isFocused && <StatusBar style="dark" />}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, {paddingTop: insets.top}]}>
        {/* The hero gives up its height first, so the form stays above the keyboard. */}
        <ScrollView style={styles.fill} contentContainerStyle={styles.hero}>
          <WelcomeHero />
        </ScrollView>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.panel, {backgroundColor: colors.surface}]}
          contentContainerStyle={[
            styles.form,
            {paddingBottom: insets.bottom + PAGE_MARGIN},
          ]}>
          {signOutCode && (
            <Banner message={getErrorMessage({code: signOutCode})} />
          )}
          <EmailForm
            onCodeSent={email =>
              navigation.navigate(ROUTES.signInCode, {email})
            }
          />
          <SocialSignIn />
          <TermsNotice />
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  hero: {flexGrow: 1},
  panel: {
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    flexGrow: 0,
  },
  form: {gap: GAP, paddingHorizontal: PAGE_MARGIN, paddingTop: 24},
});

export default WelcomeScreen;
