import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '../../../components/Button';
import IconBadge from '../../../components/IconBadge';
import Text from '../../../components/Text';
import {useIsCompact} from '../../../hooks/useIsCompact';
import {GAP, PAGE_MARGIN, RADIUS, useColors} from '../../../theme';
import strings from '../strings';

const FOOTER_BOTTOM_PADDING = 16;

/** The verdict on an answer, as a Screen footer. `details` is beside the icon; `children` below. */
const FeedbackPanel = ({
  session: {state, dispatch},
  details,
  accessory,
  children,
}) => {
  const colors = useColors();
  const spacing = useIsCompact() ? 8 : 16;
  const bottomInset = useSafeAreaInsets().bottom + FOOTER_BOTTOM_PADDING;
  const {isCorrect} = state.feedback;
  const color = isCorrect ? 'success' : 'error';
  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={[
        styles.panel,
        {
          backgroundColor: colors[`${color}Surface`],
          gap: spacing,
          marginBottom: -bottomInset,
          paddingBottom: bottomInset,
          paddingTop: spacing + 4,
        },
      ]}>
      <View style={styles.verdict}>
        <IconBadge
          icon={isCorrect ? 'check-bold' : 'close-thick'}
          color={isCorrect ? 'green' : 'coral'}
          size={44}
        />
        <View accessible role="alert" aria-live="polite" style={styles.labels}>
          <Text variant="heading" color={color}>
            {isCorrect ? strings.correct : strings.wrong}
          </Text>
          {details}
        </View>
        {accessory}
      </View>
      {children}
      <Button
        variant={isCorrect ? 'success' : 'danger'}
        label={strings.next}
        onPress={() => dispatch({type: 'advance'})}
      />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  panel: {
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    marginHorizontal: -PAGE_MARGIN,
    paddingHorizontal: PAGE_MARGIN,
  },
  verdict: {alignItems: 'center', flexDirection: 'row', gap: GAP},
  labels: {flex: 1},
});

export default FeedbackPanel;
