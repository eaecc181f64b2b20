import {StyleSheet, View} from 'react-native';
import IconBadge from '../../components/IconBadge';
import Text from '../../components/Text';
import {GAP, useColors} from '../../theme';
import strings from './strings';

const TAG_STYLES = {
  tip: {icon: 'lightbulb-on', color: 'yellow'},
  culture: {icon: 'earth', color: 'coral'},
  grammar: {icon: 'puzzle', color: 'green'},
};

const ReelHeading = ({reel, isCompact}) => {
  const {icon, color} = TAG_STYLES[reel.tag];
  return (
    <View
      style={[
        styles.heading,
        isCompact ? styles.compact : styles.regular,
        {backgroundColor: useColors()[color]},
      ]}>
      <View style={styles.text}>
        <Text variant="captionBold" color="onAccent">
          {`${strings.tags[reel.tag]} · ${strings.languages[reel.lang]}`}
        </Text>
        <Text
          role="heading"
          variant="title"
          size={isCompact ? 18 : undefined}
          color="onAccent">
          {reel.title}
        </Text>
      </View>
      <IconBadge icon={icon} color="white" size={isCompact ? 44 : 72} />
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {alignItems: 'center', flexDirection: 'row', gap: GAP},
  regular: {minHeight: '23%', padding: 20},
  compact: {paddingHorizontal: 16, paddingVertical: 12},
  text: {flex: 1, gap: 4},
});

export default ReelHeading;
