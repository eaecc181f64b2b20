import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {useIsCompact} from '../hooks/useIsCompact';
import {createBrandCorners, useColors} from '../theme';
import Mascot from './Mascot';
import Text from './Text';

// Offsets from the mascot's centre, in mascot sizes.
const CONFETTI_PIECES = [
  {x: -0.42, y: -0.58, degrees: 200, color: 'coral'},
  {x: 0.4, y: -0.64, degrees: 290, color: 'green'},
  {x: -0.74, y: -0.32, degrees: 0, color: 'yellow'},
  {x: 0.68, y: -0.36, degrees: 45, color: 'coral'},
  {x: -0.84, y: 0.04, degrees: 310, color: 'brand'},
  {x: 0.84, y: -0.04, degrees: 10, color: 'yellow'},
  {x: -0.62, y: 0.36, degrees: 100, color: 'green'},
  {x: 0.7, y: 0.28, degrees: 150, color: 'cyan'},
];

const ConfettiPiece = ({x, y, degrees, color, radius}) => {
  const colors = useColors();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: x * radius.get()},
      {translateY: y * radius.get()},
      {rotate: `${degrees}deg`},
    ],
  }));
  return (
    <Animated.View
      style={[styles.piece, {backgroundColor: colors[color]}, animatedStyle]}
    />
  );
};

/** The top of a result screen: the mascot in confetti, a title and a subtitle. */
const Celebration = ({title, subtitle}) => {
  const mascotSize = useIsCompact() ? 96 : 190;
  const radius = useSharedValue(0);
  useEffect(() => {
    radius.set(withSpring(mascotSize));
  }, [radius, mascotSize]);
  return (
    <View style={styles.container}>
      <View style={[styles.illustration, {marginTop: mascotSize * 0.26}]}>
        {CONFETTI_PIECES.map(piece => (
          <ConfettiPiece key={piece.x} radius={radius} {...piece} />
        ))}
        <Mascot pose="success" size={mascotSize} />
      </View>
      <Text role="heading" variant="title" size={28} align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {subtitle}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignItems: 'center', paddingBottom: 8},
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 12,
  },
  piece: {
    ...createBrandCorners(9),
    borderBottomLeftRadius: 1,
    height: 18,
    position: 'absolute',
    width: 18,
  },
});

export default Celebration;
