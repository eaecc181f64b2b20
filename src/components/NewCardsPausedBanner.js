import {useSettings, useSettingsMutation} from '../hooks/useSettings';
import Banner from './Banner';
import Button from './Button';
import strings from './strings';

const NewCardsPausedBanner = () => {
  const {newCardsPaused} = useSettings();
  const update = useSettingsMutation();
  return (
    newCardsPaused && (
      <Banner
        icon="pause-circle-outline"
        message={strings.newCardLimit.pausedTitle}>
        <Button
          variant="text"
          label={strings.newCardLimit.resume}
          onPress={() => update.mutate({newCardsPaused: false})}
        />
      </Banner>
    )
  );
};

export default NewCardsPausedBanner;
