import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import Card from '../../components/Card';
import {createBrandCorners, PAGE_MARGIN, RADIUS, useColors} from '../../theme';

const GRID_PATH = 'M5 50H95M50 5V95M6 6L94 94M94 6L6 94';

/** The largest square that fits, with a practice grid. `children` is a function of its size. */
const CharacterBox = ({children}) => {
  const colors = useColors();
  const maxSize = useWindowDimensions().width - 2 * PAGE_MARGIN;
  const [size, setSize] = useState(maxSize);
  return (
    <View
      style={[styles.container, {maxHeight: maxSize}]}
      onLayout={event => setSize(event.nativeEvent.layout.height)}>
      <Card style={[styles.card, {height: size, width: size}]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path
            d={GRID_PATH}
            fill="none"
            stroke={colors.outline}
            strokeWidth={0.4}
            strokeDasharray="1.5 1.5"
          />
        </Svg>
        {children(size)}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignItems: 'center', flex: 1},
  card: {...createBrandCorners(RADIUS.hero), padding: 0, position: 'absolute'},
});

export default CharacterBox;
