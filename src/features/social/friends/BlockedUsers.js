import {useState} from 'react';
import Button from '../../../components/Button';
import ListCard from '../../../components/ListCard';
import Sheet from '../../../components/Sheet';
import RelationshipRow from '../users/RelationshipRow';
import strings from './strings';

const BlockedUsers = ({users}) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        label={strings.blockedUsers}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={strings.blockedUsers} onDismiss={() => setIsOpen(false)}>
          <ListCard>
            {users.map(user => (
              <RelationshipRow
                key={user.id}
                profile={{...user, relationship: 'blocked'}}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
};

export default BlockedUsers;
