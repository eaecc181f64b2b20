import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

export const CELL_GAP = 8;

/** Fills the free space with equal cells, and renders `children({width, height})` of one cell. */
const TileGrid = ({columnCount, rowCount, children}) => {
  const [layout, setLayout] = useState(null);
  const getCellLength = (length, cellCount) =>
    Math.floor((length - CELL_GAP * (cellCount - 1)) / cellCount);
  return (
    <View
      style={styles.container}
      onLayout={event => setLayout(event.nativeEvent.layout)}>
      <View testID="tile-grid" style={[StyleSheet.absoluteFill, styles.grid]}>
        {layout?.width > 0 &&
          children({
            width: getCellLength(layout.width, columnCount),
            height: getCellLength(layout.height, rowCount),
          })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: CELL_GAP,
  },
});

export default TileGrid;
