import {StyleSheet, View} from 'react-native';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {useIsCompact} from '../../../hooks/useIsCompact';
import {MIN_TARGET_SIZE, useColors} from '../../../theme';

/** A word of a sentence. With `isUsed`, an empty slot of the same size. */
const SentenceTile = ({
  tile,
  lang,
  height,
  isUsed = false,
  disabled,
  onPress,
}) => {
  const colors = useColors();
  const isCompact = useIsCompact();
  const hanSize = isCompact ? 19 : 24;
  return (
    <Touchable
      aria-label={tile.text}
      aria-hidden={isUsed}
      accessibilityLanguage={lang}
      disabled={disabled || isUsed}
      onPress={onPress}
      style={[
        styles.tile,
        {
          backgroundColor: isUsed ? colors.outline : colors.surface,
          borderColor: colors.outline,
          height,
          paddingHorizontal: isCompact ? 6 : 12,
        },
      ]}>
      <View style={[styles.labels, isUsed && styles.hidden]}>
        {tile.reading && (
          <Text
            variant="reading"
            size={12}
            color="muted"
            allowFontScaling={false}>
            {tile.reading}
          </Text>
        )}
        <Text
          size={lang === 'zh' ? hanSize : 17}
          color="heading"
          maxFontSizeMultiplier={tile.reading ? 1.1 : 1.4}>
          {tile.text}
        </Text>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    borderRadius: 12,
    borderWidth: 2,
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
  },
  labels: {alignItems: 'center'},
  hidden: {opacity: 0},
});

export default SentenceTile;
