import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import ReminderBanner from '../../components/ReminderBanner';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import sharedStrings from '../../components/strings';
import SyncBanner from '../../components/SyncBanner';
import {useSettings} from '../../hooks/useSettings';
import {ROUTES} from '../../navigation/routes';
import {useSessionStore} from '../../store/sessionStore';
import DeleteAccountDialog from './DeleteAccountDialog';
import ExportRow from './ExportRow';
import ModalRow from './ModalRow';
import NotificationsRow from './NotificationsRow';
import ProfileHeader from './ProfileHeader';
import SearchHistoryRow from './SearchHistoryRow';
import Section from './Section';
import SettingRow from './SettingRow';
import SignOutDialog from './SignOutDialog';
import strings from './strings';
import SubscriptionRow from './SubscriptionRow';

const DOCUMENT_ICONS = {
  terms: 'file-document',
  privacy: 'shield-check',
  credits: 'heart',
};

const ProfileScreen = ({navigation}) => {
  const user = useSessionStore(state => state.user);
  const {targets, notificationsEnabled} = useSettings();
  return (
    <Screen header={<ScreenHeader title={strings.title} />}>
      <ProfileHeader user={user} />
      <SyncBanner />
      <ListCard>
        <SubscriptionRow />
      </ListCard>

      <Section title={strings.studySection}>
        <SettingRow name="targets" />
        {targets.includes('zh') && <SettingRow name="zhLevel" />}
        {targets.includes('zh') && <SettingRow name="hskSyllabus" />}
        {targets.includes('en') && <SettingRow name="enLevel" />}
        <SettingRow name="dailyGoal" />
        <ListRow
          icon="stairs-up"
          title={sharedStrings.toolTitles.levelCheck}
          onPress={() => navigation.navigate(ROUTES.levelCheck)}
        />
        <ListRow
          icon="school"
          color="yellow"
          title={sharedStrings.toolTitles.examPace}
          onPress={() => navigation.navigate(ROUTES.examPace)}
        />
      </Section>

      <Section title={strings.reminderSection}>
        <NotificationsRow />
        {notificationsEnabled && <SettingRow name="reminderTime" />}
      </Section>
      <ReminderBanner />

      <Section title={strings.appSection}>
        <SettingRow name="theme" />
        <SearchHistoryRow />
      </Section>

      <Section title={strings.aboutSection}>
        {Object.entries(DOCUMENT_ICONS).map(([document, icon]) => (
          <ListRow
            key={document}
            icon={icon}
            title={sharedStrings.legalTitles[document]}
            onPress={() => navigation.navigate(ROUTES.legal, {document})}
          />
        ))}
      </Section>

      <Section title={strings.accountSection}>
        <ExportRow />
        <ModalRow
          icon="logout"
          color="yellow"
          title={strings.signOut}
          renderModal={closeModal => <SignOutDialog onDismiss={closeModal} />}
        />
        <ModalRow
          icon="delete"
          color="coral"
          title={strings.deleteAccount}
          renderModal={closeModal => (
            <DeleteAccountDialog onDismiss={closeModal} />
          )}
        />
      </Section>
    </Screen>
  );
};

export default ProfileScreen;
