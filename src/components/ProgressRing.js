import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useColors} from '../theme';
import Text from './Text';

const RING = {cx: 50, cy: 50, r: 44, strokeWidth: 11, fill: 'none'};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const ProgressRing = ({percent, label, size = 88}) => {
  const colors = useColors();
  return (
    <View
      accessible
      aria-label={`${label}: ${percent}%`}
      style={styles.container}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle {...RING} stroke={colors.outline} />
        {percent > 0 && (
          <Circle
            {...RING}
            stroke={colors.green}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <Text
        variant="title"
        size={size * 0.23}
        allowFontScaling={false}
        style={styles.value}>
        {`${percent}%`}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
  value: {position: 'absolute'},
});

export default ProgressRing;
