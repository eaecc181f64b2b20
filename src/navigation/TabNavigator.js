import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {ReminderObserver} from '../features/reminders';
import {RestoreGate} from '../features/restore';
import {TAB_SCREENS} from './screens';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const TabNavigator = () => (
  <RestoreGate>
    <ReminderObserver />
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {Object.entries(TAB_SCREENS).map(([name, component]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  </RestoreGate>
);

export default TabNavigator;
