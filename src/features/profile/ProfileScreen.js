import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SyncBanner from '../../components/SyncBanner';
import {useSignOut} from '../../hooks/useSignOut';
import strings from './strings';

const ProfileScreen = () => {
  const signOut = useSignOut();
  return (
    <Screen header={<ScreenHeader title={strings.title} />}>
      <SyncBanner />
      <ListCard>
        <ListRow
          icon="logout"
          color="coral"
          title={strings.signOut}
          onPress={signOut}
        />
      </ListCard>
    </Screen>
  );
};

export default ProfileScreen;
