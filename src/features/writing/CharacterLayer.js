import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, {G} from 'react-native-svg';
import {CHARACTER_TRANSFORM, VIEW_BOX} from './coordinates';

const LINE_WIDTH = 42;

/** An SVG over a CharacterBox, in character coordinates. A change redraws only its own layer. */
const CharacterLayer = ({style, children}) => (
  <Animated.View style={[StyleSheet.absoluteFill, styles.layer, style]}>
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <G
        transform={CHARACTER_TRANSFORM}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  </Animated.View>
);

const styles = StyleSheet.create({
  layer: {pointerEvents: 'none'},
});

export default CharacterLayer;
