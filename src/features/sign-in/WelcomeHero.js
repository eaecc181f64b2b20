import {StyleSheet, View} from 'react-native';
import Mascot from '../../components/Mascot';
import Text from '../../components/Text';
import {useIsCompact} from '../../hooks/useIsCompact';
import {createBrandCorners, useColors} from '../../theme';
import strings from './strings';

const WelcomeHero = () => {
  const colors = useColors();
  const isCompact = useIsCompact();
  const logoSize = isCompact ? 80 : 220;
  return (
    <View style={[styles.hero, isCompact && styles.compactHero]}>
      <View
        style={[
          styles.logo,
          {
            backgroundColor: colors.white,
            ...createBrandCorners(logoSize / 2),
            borderBottomLeftRadius: 12,
            height: logoSize,
            marginBottom: isCompact ? 0 : 12,
            width: logoSize,
          },
        ]}>
        <Mascot size={logoSize * 0.74} />
      </View>
      <Text
        role="heading"
        variant="title"
        size={isCompact ? 36 : 58}
        color="onAccent">
        {strings.appName}
      </Text>
      <Text size={isCompact ? 16 : 19} color="onAccent" align="center">
        {strings.tagline}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    padding: 16,
  },
  compactHero: {paddingVertical: 8},
  logo: {alignItems: 'center', justifyContent: 'center'},
});

export default WelcomeHero;
