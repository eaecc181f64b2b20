import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useIsCompact} from '../../hooks/useIsCompact';
import {useColors} from '../../theme';
import {formatPolyline} from './coordinates';
import strings from './strings';

const WIDTH = 300;
const MARGIN = 14;
const GRID_PITCHES = [0, 0.25, 0.5, 0.75, 1];

// On the scale of the server's pitchCurve: 0 to 1, with the range centred on 0.5. The neutral tone
// has no contour of its own.
const TONE_CONTOURS = {
  1: [0.5, 0.5],
  2: [0.15, 0.16, 0.2, 0.27, 0.36, 0.47, 0.59, 0.72, 0.85],
  3: [0.6, 0.42, 0.28, 0.2, 0.2, 0.27, 0.41, 0.59, 0.8],
  4: [0.95, 0.91, 0.83, 0.73, 0.61, 0.48, 0.34, 0.2, 0.05],
  5: [],
};

/** The learner's `pitchCurve` over the contour of the expected `tone`. */
const PitchChart = ({tone, pitchCurve}) => {
  const colors = useColors();
  const height = useIsCompact() ? 110 : 200;
  const formatCurve = pitches =>
    formatPolyline(
      pitches.map((pitch, index) => [
        MARGIN + (index / (pitches.length - 1)) * (WIDTH - 2 * MARGIN),
        MARGIN + (1 - pitch) * (height - 2 * MARGIN),
      ]),
    );
  return (
    <View
      accessible
      role="img"
      aria-label={strings.pitchChart}
      style={[styles.chart, {aspectRatio: WIDTH / height}]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${height}`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round">
        <Path
          d={GRID_PITCHES.map(pitch => formatCurve([pitch, pitch])).join('')}
          stroke={colors.outline}
          strokeDasharray="4 5"
        />
        <Path
          d={formatCurve(TONE_CONTOURS[tone])}
          stroke={colors.brand}
          strokeOpacity={0.55}
          strokeWidth={22}
        />
        <Path
          d={formatCurve(pitchCurve)}
          stroke={colors.heading}
          strokeWidth={5}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {width: '100%'},
});

export default PitchChart;
