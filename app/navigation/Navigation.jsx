// The screen map: four tabs, a stack under People, and sheets over all of them.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { palette } from '@/constants/palette';

import { PeopleScreen } from '../people/PeopleScreen';
import { PAGE_SCENES, rootScene } from './scenes';
import { SCREENS } from './screens';
import { TabBar } from './TabBar';
import { WhenOpen } from './WhenOpen';

const Root = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };
const NO_HEADER = { headerShown: false };

const SHEETS = ['Entry', 'PersonForm', 'Paywall', 'Export', 'Currency'];
const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 150,
};
const APP_TITLE = { enabled: false };

const tabBar = (props) => (
  <WhenOpen>
    <TabBar {...props} />
  </WhenOpen>
);

const FirstPage = (props) => (
  <WhenOpen>
    <PeopleScreen {...props} />
  </WhenOpen>
);

const PeopleStack = () => (
  <Stack.Navigator screenOptions={NO_HEADER} {...PAGE_SCENES}>
    <Stack.Screen name="People" component={FirstPage} />
    <Stack.Screen name="PersonDetail" getComponent={SCREENS.PersonDetail} />
    <Stack.Screen name="Timeline" getComponent={SCREENS.Timeline} />
  </Stack.Navigator>
);

const Tabs = () => (
  <Tab.Navigator screenOptions={NO_HEADER} {...PAGE_SCENES} tabBar={tabBar}>
    <Tab.Screen name="PeopleTab" component={PeopleStack} />
    <Tab.Screen name="Entries" getComponent={SCREENS.Entries} />
    <Tab.Screen name="Summaries" getComponent={SCREENS.Summaries} />
    <Tab.Screen name="Settings" getComponent={SCREENS.Settings} />
  </Tab.Navigator>
);

export function Navigation() {
  return (
    <NavigationContainer theme={THEME} documentTitle={APP_TITLE}>
      <Root.Navigator screenOptions={NO_HEADER} screenLayout={rootScene}>
        <Root.Screen name="Tabs" component={Tabs} />
        <Root.Group screenOptions={SHEET_OPTIONS}>
          {SHEETS.map((name) => (
            <Root.Screen key={name} name={name} getComponent={SCREENS[name]} />
          ))}
        </Root.Group>
      </Root.Navigator>
    </NavigationContainer>
  );
}
