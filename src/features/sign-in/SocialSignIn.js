import {StyleSheet, View} from 'react-native';
import ErrorBanner from '../../components/ErrorBanner';
import Text from '../../components/Text';
import {GAP} from '../../theme';
import ProviderButton from './ProviderButton';
import strings from './strings';
import {useSocialSignIn} from './useSocialSignIn';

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
          <ProviderButton
            key={provider.id}
            provider={provider}
            isStacked={providers.length > 2}
            isLoading={signIn.isPending && signIn.variables === provider.id}
            disabled={signIn.isPending}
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
});

export default SocialSignIn;
