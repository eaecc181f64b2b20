import {updateCardPreference} from '../../db/cardPreferences';
import {useLocalMutation} from '../../hooks/useLocalMutation';
import ListRow from '../ListRow';
import strings from './strings';

/** Marks the study item `item` as known, or removes that mark. */
const KnownWordRow = ({item, onChanged}) => {
  const isKnown = item.card.state === 'known';
  const update = useLocalMutation(
    database => updateCardPreference(database, item.id, {known: !isKnown}),
    {
      onSuccess: onChanged,
    },
  );
  return (
    <ListRow
      icon={isKnown ? 'restore' : 'check-all'}
      color="green"
      title={isKnown ? strings.unmarkKnown : strings.markKnown}
      description={isKnown ? strings.unmarkKnownHint : strings.markKnownHint}
      onPress={() => update.mutate()}
    />
  );
};

export default KnownWordRow;
