import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet, View} from 'react-native';
import {useIsCompact} from '../hooks/useIsCompact';
import {createBrandCorners, RADIUS, useColors} from '../theme';
import Mascot from './Mascot';
import Text from './Text';

const Hero = ({title, pose, actions, children}) => {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.brand, colors.brandLight]}
      start={{x: 0, y: 0}}
      end={{x: 1, y: 1}}
      style={styles.hero}>
      <View style={styles.summary}>
        <View style={styles.details}>
          <Text role="heading" variant="heading" color="onAccent">
            {title}
          </Text>
          {children}
        </View>
        <Mascot isMirrored pose={pose} size={useIsCompact() ? 72 : 120} />
      </View>
      {actions}
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  hero: {
    ...createBrandCorners(RADIUS.hero),
    gap: 8,
    padding: 20,
    paddingTop: 12,
  },
  summary: {alignItems: 'center', flexDirection: 'row', marginRight: -8},
  details: {flex: 1, paddingVertical: 4},
});

export default Hero;
