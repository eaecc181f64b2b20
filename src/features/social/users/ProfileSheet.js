import {useState} from 'react';
import Button from '../../../components/Button';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import StatTiles from '../../../components/StatTiles';
import {getTier} from '../tiers';
import {
  BLOCK_ACTION,
  RELATIONSHIP_ACTIONS,
  useRelationshipMutation,
} from './relationshipActions';
import strings from './strings';
import UserActionDialog from './UserActionDialog';

const getButtonVariant = action => {
  if (action.isPrimary) {
    return 'primary';
  }
  return action === BLOCK_ACTION ? 'text' : 'outlined';
};

const ProfileSheet = ({profile, onDismiss}) => {
  const [unconfirmedAction, setUnconfirmedAction] = useState(null);
  const mutation = useRelationshipMutation(profile.id, {onSuccess: onDismiss});
  const tier = getTier(profile.leagueTier);
  if (unconfirmedAction) {
    return (
      <UserActionDialog
        action={unconfirmedAction}
        userId={profile.id}
        username={profile.username}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet title={profile.username} onDismiss={onDismiss}>
      <StatTiles
        stats={[
          {
            icon: 'lightning-bolt',
            color: 'yellow',
            value: strings.formatXp(profile.weeklyXp),
            label: strings.weeklyXp,
          },
          {
            icon: 'fire',
            color: 'coral',
            value: profile.streak,
            label: strings.streak,
          },
        ]}
      />
      <ListCard>
        <ListRow
          icon="trophy"
          color={tier.color}
          title={strings.formatLeague(tier.name)}
        />
      </ListCard>
      {RELATIONSHIP_ACTIONS[profile.relationship].map(action => (
        <Button
          key={action.label}
          label={action.label}
          icon={action.icon}
          variant={getButtonVariant(action)}
          isLoading={mutation.isPending && mutation.variables === action}
          onPress={() =>
            action.confirmation
              ? setUnconfirmedAction(action)
              : mutation.mutate(action)
          }
        />
      ))}
    </Sheet>
  );
};

export default ProfileSheet;
