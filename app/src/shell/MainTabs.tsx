// The signed-in app: five tabs, each with its own stack of all the shared screens.

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import { useDeferredValue, type ComponentType } from 'react';
import { useWide } from '../components/frame/layout';
import { FilingHost } from '../features/filing';
import { LiveHost } from '../features/notifications';
import { UploadsHost } from '../features/uploads';
import { Contained } from './Contained';
import { Scene } from './Scene';
import { rootScreens, sharedScreens } from './screens';
import { stackOptions } from './stackOptions';
import { TabBar } from './TabBar';
import { tabOf, tabRoots, type TabRoot } from './tabs';

const Tabs = createBottomTabNavigator();
const Stack = createStackNavigator();

function TabStack({ root }: { root: TabRoot }) {
  return (
    <Contained>
      <Stack.Navigator
        screenOptions={stackOptions}
        screenLayout={({ children }) => <Scene>{children}</Scene>}>
        {Object.entries({ [root]: rootScreens[root], ...sharedScreens }).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} getComponent={screen as () => ComponentType} />
        ))}
      </Stack.Navigator>
    </Contained>
  );
}

/** They draw nothing at first, so the first screen does not wait for them. */
function Hosts() {
  if (!useDeferredValue(true, false)) return null;
  return (
    <>
      <UploadsHost />
      <FilingHost />
      <LiveHost />
    </>
  );
}

export function MainTabs() {
  const wide = useWide();
  return (
    <>
      <Tabs.Navigator
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}>
        {tabRoots.map((root) => (
          <Tabs.Screen key={root} name={tabOf(root)}>
            {() => <TabStack root={root} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      <Hosts />
    </>
  );
}
