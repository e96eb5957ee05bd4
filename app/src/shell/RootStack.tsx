// What is open at the top level: the welcome page, the pending-deletion page, or the app.

import { createStackNavigator } from '@react-navigation/stack';
import { useEffect } from 'react';
import { SignInScreen, SignUpScreen } from '../features/account';
import { PendingDeletionScreen } from '../features/settings/PendingDeletionScreen';
import { ViewerScreen } from '../features/viewer/ViewerScreen';
import { signedInUserId, useSession } from '../services/api';
import { Contained } from './Contained';
import { gateOf, resumeJourney } from './linking';
import { MainTabs } from './MainTabs';
import type { Routes } from '../navigation/routes';
import { Scene } from './Scene';
import { stackOptions } from './stackOptions';

const Stack = createStackNavigator<Routes & { Tabs: undefined }>();

export function RootStack() {
  const gate = useSession(gateOf);
  const userId = useSession(signedInUserId);

  useEffect(() => {
    if (!gate) resumeJourney();
  }, [gate]);

  return (
    <Stack.Navigator
      screenOptions={stackOptions}
      screenLayout={({ children }) => (
        <Scene>
          <Contained>{children}</Contained>
        </Scene>
      )}>
      {gate === 'SignIn' && (
        <Stack.Group screenOptions={{ animation: 'none' }}>
          <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
          <Stack.Screen name="SignUp" getComponent={() => SignUpScreen} />
        </Stack.Group>
      )}
      {gate === 'PendingDeletion' && (
        <Stack.Screen name="PendingDeletion" getComponent={() => PendingDeletionScreen} />
      )}
      {!gate && (
        <Stack.Group navigationKey={userId}>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen
            name="Viewer"
            getComponent={() => ViewerScreen}
            options={{ presentation: 'transparentModal', gestureEnabled: false }}
          />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
