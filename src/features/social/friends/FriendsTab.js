import {useState} from 'react';
import {Keyboard} from 'react-native';
import SearchField from '../../../components/SearchField';
import {normalizeText} from '../../../domain/words';
import ProfileSheet from '../users/ProfileSheet';
import FriendList from './FriendList';
import strings from './strings';
import UserSearchResults from './UserSearchResults';

const FriendsTab = ({friendsQuery}) => {
  const [text, setText] = useState('');
  const [selectedProfile, setSelectedProfile] = useState(null);
  const query = normalizeText(text);
  const openProfile = profile => {
    Keyboard.dismiss();
    setSelectedProfile(profile);
  };
  return (
    <>
      <SearchField label={strings.search} value={text} onChangeText={setText} />
      {query ? (
        <UserSearchResults query={query} onOpenProfile={openProfile} />
      ) : (
        <FriendList friendsQuery={friendsQuery} onOpenProfile={openProfile} />
      )}
      {selectedProfile && (
        <ProfileSheet
          profile={selectedProfile}
          onDismiss={() => setSelectedProfile(null)}
        />
      )}
    </>
  );
};

export default FriendsTab;
