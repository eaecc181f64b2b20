import ActivityCard from '../../../components/ActivityCard';
import Text from '../../../components/Text';
import {GAME_CATALOG} from '../../../domain/games/catalog';
import BestScore from '../BestScore';
import strings from '../strings';

const GameCard = ({game, bestScore, onPress}) => {
  const {name, icon, color} = GAME_CATALOG[game];
  return (
    <ActivityCard
      icon={icon}
      color={color}
      title={name}
      description={strings.descriptions[game]}
      onPress={onPress}>
      {bestScore === null ? (
        <Text variant="captionBold" color="primary">
          {strings.notPlayed}
        </Text>
      ) : (
        <BestScore score={bestScore} />
      )}
    </ActivityCard>
  );
};

export default GameCard;
