import StateMessage from '../../../components/StateMessage';
import VirtualListCard from '../../../components/VirtualListCard';
import {useUserSearchQuery} from '../queries';
import ServerQueryView from '../ServerQueryView';
import RelationshipRow from '../users/RelationshipRow';
import strings from './strings';

const UserSearchResults = ({query, onOpenProfile}) => (
  <ServerQueryView
    query={useUserSearchQuery(query)}
    skeletonHeights={[64, 64, 64]}>
    {({users}) =>
      users.length === 0 ? (
        <StateMessage
          title={strings.noResults}
          message={strings.noResultsHint}
        />
      ) : (
        <VirtualListCard
          rows={users}
          renderRow={profile => (
            <RelationshipRow
              key={profile.id}
              profile={profile}
              onPress={() => onOpenProfile(profile)}
            />
          )}
        />
      )
    }
  </ServerQueryView>
);

export default UserSearchResults;
