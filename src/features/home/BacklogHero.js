import {useNavigation} from '@react-navigation/native';
import Button from '../../components/Button';
import Hero from '../../components/Hero';
import Text from '../../components/Text';
import {ROUND_SIZE} from '../../domain/reviewSession';
import {useSettings, useSettingsMutation} from '../../hooks/useSettings';
import {ROUTES} from '../../navigation/routes';
import strings from './strings';

const BacklogHero = ({dueCount}) => {
  const navigation = useNavigation();
  const {newCardsPaused} = useSettings();
  const settingsUpdate = useSettingsMutation();
  return (
    <Hero
      title={strings.backlogTitle}
      actions={
        <>
          <Button
            variant="onBrand"
            icon="play"
            label={strings.formatStartRound(ROUND_SIZE)}
            onPress={() => navigation.navigate(ROUTES.review)}
          />
          {!newCardsPaused && (
            <Button
              variant="onBrandOutlined"
              label={strings.pauseNewCards}
              onPress={() => settingsUpdate.mutate({newCardsPaused: true})}
            />
          )}
        </>
      }>
      <Text color="onAccent">{strings.formatBacklog(dueCount)}</Text>
    </Hero>
  );
};

export default BacklogHero;
