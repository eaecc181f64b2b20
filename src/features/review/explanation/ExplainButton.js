import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import {useIsAiAvailable} from '../../../hooks/useIsAiAvailable';
import {useIsPremium} from '../../../hooks/useIsPremium';
import ExplanationSheet from './ExplanationSheet';
import strings from './strings';

/** Shown to a premium learner, when the server has a language model. */
const ExplainButton = ({item}) => {
  const isPremium = useIsPremium();
  const isAiAvailable = useIsAiAvailable();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {isPremium && isAiAvailable && (
        <Button
          variant="text"
          icon="creation"
          label={strings.explain}
          onPress={() => setIsSheetOpen(true)}
          style={styles.button}
        />
      )}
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
