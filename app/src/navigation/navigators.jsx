import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import { useIsDesktop } from '../theme';
import { withPanelHistory } from './panelHistory';
import { guestScreens, isOnRail, stackScreens } from './routes';
import { ScreenFrame } from './ScreenFrame';
import { TabBar } from './TabBar';
import { TABS_ROUTE, tabScreens } from './tabs';

const Stack = createStackNavigator();
const Tabs = createBottomTabNavigator();

// Without a bounded card, a list in the browser would mount every one of its rows.
const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

function Pushed({ route, navigation, children }) {
  const isSection = useIsDesktop() && isOnRail(route.name);
  const isFirst = navigation.getState().routes[0].key === route.key;
  return <ScreenFrame onBack={isFirst || isSection ? null : navigation.goBack}>{children}</ScreenFrame>;
}

const pushed = props => <Pushed {...props} />;
const asTab = ({ children }) => <ScreenFrame>{children}</ScreenFrame>;
const tabBar = props => <TabBar {...props} />;

const listed = (Navigator, screens) =>
  screens.map(({ name, component, options }) => (
    <Navigator.Screen key={name} name={name} component={component} options={options} />
  ));

function MainTabs() {
  return (
    <Tabs.Navigator
      backBehavior="history"
      UNSTABLE_router={withPanelHistory}
      tabBar={tabBar}
      screenLayout={asTab}
      screenOptions={{ headerShown: false }}
    >
      {listed(Tabs, tabScreens())}
    </Tabs.Navigator>
  );
}

export function MemberNavigator() {
  return (
    <Stack.Navigator screenLayout={pushed} screenOptions={STACK_OPTIONS}>
      <Stack.Screen name={TABS_ROUTE} component={MainTabs} />
      {listed(Stack, stackScreens())}
    </Stack.Navigator>
  );
}

export function GuestNavigator() {
  return (
    <Stack.Navigator initialRouteName="welcome" screenLayout={pushed} screenOptions={STACK_OPTIONS}>
      {listed(Stack, guestScreens())}
    </Stack.Navigator>
  );
}
