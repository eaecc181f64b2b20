import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import {useIsAiAvailable} from '../../../hooks/useIsAiAvailable';
import {useIsPremium} from '../../../hooks/useIsPremium';
import ExplanationSheet from './ExplanationSheet';
import strings from './strings';

// A separate component, so that only a premium learner's card requests the server's status.
const PremiumButton = ({onPress}) =>
  useIsAiAvailable() && (
    <Button
      variant="text"
      icon="creation"
      label={strings.explain}
      onPress={onPress}
      style={styles.button}
    />
  );

/** Shown to a premium learner, when the server has a language model. */
const ExplainButton = ({item}) => {
  const isPremium = useIsPremium();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {isPremium && <PremiumButton onPress={() => setIsSheetOpen(true)} />}
      {isSheetOpen && (
        <ExplanationSheet item={item} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {marginVertical: -8},
});

export default ExplainButton;
