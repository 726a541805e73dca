import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { AskScreen } from '../screens/AskScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { NotesScreen } from '../screens/NotesScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { UpdatesScreen } from '../screens/UpdatesScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const { isWide } = useWindowLayout();
  return (
    <Tab.Navigator
      initialRouteName="Ask"
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} isSidebar={isWide} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Ask" component={AskScreen} />
      <Tab.Screen name="Notes" component={NotesScreen} />
      <Tab.Screen name="Updates" component={UpdatesScreen} />
    </Tab.Navigator>
  );
}
