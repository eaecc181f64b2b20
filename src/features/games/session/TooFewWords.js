import {useNavigation} from '@react-navigation/native';
import Button from '../../../components/Button';
import StateMessage from '../../../components/StateMessage';
import {getMinItemCount} from '../../../domain/games/gameState';
import {ROUTES} from '../../../navigation/routes';
import strings from '../strings';

const TooFewWords = ({game, lang, groupId}) => {
  const navigation = useNavigation();
  return (
    <StateMessage
      title={strings.tooFewWordsTitle}
      message={strings.formatTooFewWords(game, getMinItemCount(game))}
      action={{
        label: strings.addWord,
        icon: 'plus',
        onPress: () => navigation.replace(ROUTES.wordForm, {groupId, lang}),
      }}>
      <Button
        variant="text"
        label={strings.chooseAnotherGame}
        onPress={navigation.goBack}
      />
    </StateMessage>
  );
};

export default TooFewWords;
