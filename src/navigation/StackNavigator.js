import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import {Portal} from 'react-native-paper';
import Toast from '../components/Toast';
import {useSessionStore} from '../store/sessionStore';
import {useColors} from '../theme';
import {ROUTES} from './routes';
import {ONBOARDING_SCREENS, SIGNED_OUT_SCREENS, STACK_SCREENS} from './screens';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const MAIN_SCREENS = {[ROUTES.tabs]: TabNavigator, ...STACK_SCREENS};

// From iOS 26 the back swipe starts anywhere, so a stroke or an imprecise tap would end a session.
const SESSION_ROUTES = [
  ROUTES.game,
  ROUTES.levelCheck,
  ROUTES.practice,
  ROUTES.review,
  ROUTES.writing,
];

const getScreenOptions = ({route}) => ({
  headerShown: false,
  gestureEnabled: !SESSION_ROUTES.includes(route.name),
});

const selectScreens = ({user}) => {
  if (!user) {
    return SIGNED_OUT_SCREENS;
  }
  return user.username ? MAIN_SCREENS : ONBOARDING_SCREENS;
};

const StackNavigator = () => {
  const {background} = useColors();
  const screens = useSessionStore(selectScreens);
  return (
    <NavigationContainer
      theme={{...DefaultTheme, colors: {...DefaultTheme.colors, background}}}
      onReady={SplashScreen.hide}>
      {/* Dialogs and sheets render here, inside the account and navigation contexts. */}
      <Portal.Host>
        <Stack.Navigator screenOptions={getScreenOptions}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </Portal.Host>
      <Toast />
    </NavigationContainer>
  );
};

export default StackNavigator;
