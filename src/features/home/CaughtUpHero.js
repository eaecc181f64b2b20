import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import Button from '../../components/Button';
import Hero from '../../components/Hero';
import NewCardLimitDialog from '../../components/NewCardLimitDialog';
import Text from '../../components/Text';
import {ROUTES} from '../../navigation/routes';
import strings from './strings';

const CaughtUpHero = () => {
  const navigation = useNavigation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Hero
      title={strings.caughtUpTitle}
      pose="success"
      actions={
        <>
          <Button
            variant="onBrand"
            icon="plus"
            label={strings.learnNewCards}
            onPress={() => setIsDialogOpen(true)}
          />
          <Button
            variant="onBrandOutlined"
            icon="gamepad-variant"
            label={strings.playGame}
            onPress={() => navigation.navigate(ROUTES.games)}
          />
        </>
      }>
      <Text color="onAccent">{strings.caughtUpMessage}</Text>
      {isDialogOpen && (
        <NewCardLimitDialog
          onDismiss={() => setIsDialogOpen(false)}
          onGoalRaised={() => navigation.navigate(ROUTES.review)}
        />
      )}
    </Hero>
  );
};

export default CaughtUpHero;
