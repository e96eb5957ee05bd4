// Draws one screen, or any part of one, with everything that it stands on.

import { createNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import type { Routes } from '../navigation/routes';
import { stackOptions } from '../shell/stackOptions';
import { Providers } from '../shell/Providers';

const Stack = createStackNavigator();
const Start = () => null;

/**
 * `Screen` is opened as the route `name`, above a blank screen. `navigations` lists where it tried
 * to go, as `{ name, params }`; `currentRoute()` is "Start" once it has gone back.
 */
export function renderScreen<Name extends keyof Routes>(
  Screen: ComponentType<never>,
  name: Name = 'Explore',
  params?: Routes[Name],
) {
  const navigator = createNavigationContainerRef();
  const navigations: { name: string; params?: object }[] = [];
  const view = render(
    <Providers
      ref={navigator}
      initialState={{ index: 1, routes: [{ name: 'Start' }, { name, params }] }}
      onUnhandledAction={({ payload }) =>
        navigations.push({ name: payload?.name, params: payload?.params })
      }>
      <Stack.Navigator screenOptions={{ ...stackOptions, animation: 'none' }}>
        <Stack.Screen name="Start" component={Start} />
        <Stack.Screen name={name} component={Screen} />
      </Stack.Navigator>
    </Providers>,
  );
  return { ...view, navigations, currentRoute: () => navigator.getCurrentRoute() };
}
