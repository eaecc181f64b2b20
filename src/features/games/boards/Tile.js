import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import Card from '../../../components/Card';
import IconBadge from '../../../components/IconBadge';
import {useShake} from '../../../hooks/useShake';
import {RADIUS, useColors} from '../../../theme';
import {useTrigger} from '../session/useTrigger';

const BORDER_WIDTH = 2;
/** The distance from a tile's edge to its content. */
export const TILE_INSET = 4;

const STATUS_COLORS = {
  idle: {background: 'surface', border: 'outline'},
  selected: {background: 'surfaceVariant', border: 'primary'},
  correct: {background: 'successSurface', border: 'green'},
  wrong: {background: 'errorSurface', border: 'coral'},
};
const STATUS_ICONS = {correct: 'check-bold', wrong: 'close-thick'};

/** Returns the status of a tile or a tone. With `isSolution`, it is marked after any answer. */
export const getTileStatus = ({selection, feedback}, option, isSolution) => {
  if (feedback && isSolution) {
    return 'correct';
  }
  if (!selection.includes(option)) {
    return 'idle';
  }
  return feedback ? 'wrong' : 'selected';
};

/** An answer option, which shakes when `status` becomes wrong. `style` gives it a size. */
const Tile = ({status, style, contentStyle, ...props}) => {
  const colors = useColors();
  const {shakeStyle, startShake} = useShake();
  const {background, border} = STATUS_COLORS[status];
  useTrigger(status === 'wrong', startShake);
  return (
    <Animated.View style={[style, shakeStyle]}>
      <Card
        style={[
          styles.card,
          {backgroundColor: colors[background], borderColor: colors[border]},
          contentStyle,
        ]}
        {...props}
      />
      {status in STATUS_ICONS && (
        <View style={styles.badge}>
          <IconBadge icon={STATUS_ICONS[status]} color={border} size={20} />
        </View>
      )}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    borderWidth: BORDER_WIDTH,
    flexGrow: 1,
    justifyContent: 'center',
    padding: 0,
  },
  badge: {pointerEvents: 'none', position: 'absolute', right: -3, top: -6},
});

export default Tile;
