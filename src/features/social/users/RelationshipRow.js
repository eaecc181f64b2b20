import IconButton from '../../../components/IconButton';
import {getTier} from '../tiers';
import {
  RELATIONSHIP_ACTIONS,
  useRelationshipMutation,
} from './relationshipActions';
import strings from './strings';
import UserRow from './UserRow';

/** A user with a button for each action that needs no confirmation. */
const RelationshipRow = ({profile, onPress}) => {
  const {id, username, relationship, leagueTier} = profile;
  const mutation = useRelationshipMutation(id);
  return (
    <UserRow
      username={username}
      caption={
        strings.relationships[relationship] ??
        strings.formatLeague(getTier(leagueTier).name)
      }
      onPress={onPress}>
      {RELATIONSHIP_ACTIONS[relationship]
        .filter(action => !action.confirmation)
        .map(action => (
          <IconButton
            key={action.label}
            icon={action.icon}
            label={strings.formatUserAction(username, action.label)}
            color={action.isPrimary ? 'primary' : 'muted'}
            background={action.isPrimary ? 'surfaceVariant' : undefined}
            disabled={mutation.isPending}
            onPress={() => mutation.mutate(action)}
          />
        ))}
    </UserRow>
  );
};

export default RelationshipRow;
