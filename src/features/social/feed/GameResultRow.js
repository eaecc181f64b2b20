import ListRow from '../../../components/ListRow';
import {GAME_CATALOG} from '../../../domain/games/catalog';
import strings from './strings';

const GameResultRow = ({result, onPress}) => {
  const {icon, color, name} = GAME_CATALOG[result.game];
  return (
    <ListRow
      icon={icon}
      color={color}
      title={name}
      description={strings.formatResult(result)}
      onPress={onPress}
    />
  );
};

export default GameResultRow;
