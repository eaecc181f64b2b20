import {StyleSheet, View} from 'react-native';
import IconBadge from '../../components/IconBadge';
import Mascot from '../../components/Mascot';
import Text from '../../components/Text';
import {createBrandCorners, GAP, useColors} from '../../theme';
import strings from './strings';

const TAG_STYLES = {
  tip: {icon: 'lightbulb-on', color: 'yellow', pose: 'default'},
  culture: {icon: 'earth', color: 'coral', pose: 'success'},
  grammar: {icon: 'puzzle', color: 'green', pose: 'default'},
};
const BADGE_SIZE = 44;
const MAX_ILLUSTRATION_SIZE = 200;

/** The regular heading grows into the height that the reel's body leaves free. */
const ReelHeading = ({reel, isCompact}) => {
  const colors = useColors();
  const {icon, color, pose} = TAG_STYLES[reel.tag];
  const textProps = {color: 'onAccent', align: isCompact ? 'left' : 'center'};
  return (
    <View
      style={[
        styles.heading,
        isCompact ? styles.compact : styles.regular,
        {backgroundColor: colors[color]},
      ]}>
      {!isCompact && (
        <View style={[styles.illustration, {backgroundColor: colors.white}]}>
          <View style={styles.mascot}>
            <Mascot pose={pose} size="100%" />
          </View>
          <View style={styles.badge}>
            <IconBadge
              icon={icon}
              color="onAccent"
              iconColor={color}
              size={BADGE_SIZE}
            />
          </View>
        </View>
      )}
      <View style={[styles.text, isCompact && styles.compactText]}>
        <Text variant="captionBold" {...textProps}>
          {`${strings.tags[reel.tag]} · ${strings.languages[reel.lang]}`}
        </Text>
        <Text
          role="heading"
          variant="title"
          size={isCompact ? 18 : undefined}
          {...textProps}>
          {reel.title}
        </Text>
      </View>
      {isCompact && <IconBadge icon={icon} color="white" size={BADGE_SIZE} />}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {alignItems: 'center', gap: GAP},
  regular: {flexGrow: 1, justifyContent: 'center', padding: 20},
  compact: {flexDirection: 'row', paddingHorizontal: 16, paddingVertical: 12},
  illustration: {
    ...createBrandCorners(MAX_ILLUSTRATION_SIZE / 2),
    aspectRatio: 1,
    flexBasis: 72,
    flexGrow: 1,
    maxHeight: MAX_ILLUSTRATION_SIZE,
  },
  mascot: {
    height: '76%',
    left: '11%',
    position: 'absolute',
    top: '11%',
    width: '76%',
  },
  badge: {left: '84%', position: 'absolute', top: 0},
  text: {gap: 4},
  compactText: {flex: 1},
});

export default ReelHeading;
