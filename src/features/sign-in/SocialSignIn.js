import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import Text from '../../components/Text';
import {GAP} from '../../theme';
import strings from './strings';
import {useSocialSignIn} from './useSocialSignIn';

const PROVIDER_ICONS = ['apple', 'facebook', 'google'];

const SocialSignIn = () => {
  const {providers, signIn} = useSocialSignIn();
  if (providers.length === 0) {
    return null;
  }
  return (
    <>
      <Text variant="caption" align="center" style={styles.separator}>
        {strings.or}
      </Text>
      <View style={styles.buttons}>
        {providers.map(provider => (
          <Button
            key={provider.id}
            variant="outlined"
            icon={PROVIDER_ICONS.includes(provider.id) ? provider.id : 'login'}
            label={provider.name}
            aria-label={strings.formatProvider(provider.name)}
            isStacked={providers.length > 2}
            isLoading={signIn.isPending && signIn.variables === provider.id}
            disabled={signIn.isPending && signIn.variables !== provider.id}
            style={styles.button}
            onPress={() => signIn.mutate(provider.id)}
          />
        ))}
      </View>
      <ErrorBanner
        error={signIn.error}
        onRetry={() => signIn.mutate(signIn.variables)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  separator: {marginVertical: -4},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
  button: {flexBasis: '28%', flexGrow: 1},
});

export default SocialSignIn;
