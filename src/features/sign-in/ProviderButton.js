import {ActivityIndicator, StyleSheet} from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {CONTROL_HEIGHT, RADIUS, useColors} from '../../theme';
import strings from './strings';

const ICON_SIZE = 22;
const PROVIDER_ICONS = ['apple', 'facebook', 'google'];

/** `isStacked` puts the icon above the name, so that three buttons fit in a row. */
const ProviderButton = ({provider, isStacked, isLoading, ...props}) => {
  const colors = useColors();
  return (
    <Touchable
      aria-label={strings.formatProvider(provider.name)}
      aria-busy={isLoading}
      style={[
        styles.button,
        !isStacked && styles.horizontal,
        {borderColor: colors.outline},
      ]}
      {...props}>
      {isLoading ? (
        <ActivityIndicator color={colors.text} style={styles.spinner} />
      ) : (
        <Icon
          name={PROVIDER_ICONS.includes(provider.id) ? provider.id : 'login'}
          size={ICON_SIZE}
        />
      )}
      <Text
        variant="label"
        size={isStacked ? 13 : 16}
        color="text"
        maxFontSizeMultiplier={1.3}>
        {provider.name}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 2,
    flexBasis: '28%',
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
  },
  horizontal: {flexDirection: 'row', gap: 8},
  spinner: {height: ICON_SIZE},
});

export default ProviderButton;
