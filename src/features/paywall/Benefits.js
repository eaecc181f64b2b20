import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import {useIsAiAvailable} from '../../hooks/useIsAiAvailable';
import strings from './strings';

const Benefits = () => {
  const isAiAvailable = useIsAiAvailable();
  const {games, reels, explain} = strings.benefits;
  return (
    <ListCard>
      <ListRow icon="gamepad-variant" color="coral" {...games} />
      <ListRow icon="play-box-multiple" color="yellow" {...reels} />
      {isAiAvailable && <ListRow icon="creation" color="green" {...explain} />}
    </ListCard>
  );
};

export default Benefits;
