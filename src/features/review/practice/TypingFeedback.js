import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import IconBadge from '../../../components/IconBadge';
import Text from '../../../components/Text';
import {isAcceptedVerdict} from '../../../domain/typedAnswers';
import {GAP, RADIUS, useColors} from '../../../theme';
import strings from './strings';

const TypingFeedback = ({answer: {verdict, text}, onNext}) => {
  const isCorrect = isAcceptedVerdict(verdict);
  const color = isCorrect ? 'success' : 'error';
  return (
    <>
      <View
        style={[
          styles.verdict,
          {backgroundColor: useColors()[`${color}Surface`]},
        ]}>
        <IconBadge
          icon={isCorrect ? 'check-bold' : 'close-thick'}
          color={isCorrect ? 'green' : 'coral'}
          size={40}
        />
        <View accessible role="alert" aria-live="polite" style={styles.labels}>
          <Text variant="label" color={color}>
            {strings.verdicts[verdict]}
          </Text>
          {text && (
            <Text variant="reading" size={14} numberOfLines={1}>
              {strings.formatTypedAnswer(text)}
            </Text>
          )}
        </View>
      </View>
      <Button
        variant={isCorrect ? 'success' : 'danger'}
        label={strings.next}
        onPress={() => onNext(isCorrect)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  verdict: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: GAP,
    padding: GAP,
  },
  labels: {flex: 1},
});

export default TypingFeedback;
