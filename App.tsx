import { useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '@/hooks/useServices';
import { StoresContext } from '@/hooks/useStores';
import { RootNavigator } from '@/navigation/RootNavigator';
import { JournalLoader } from '@/screens/launch/JournalLoader';
import { ErrorBoundary } from '@/screens/recovery/ErrorBoundary';
import { createStores } from '@/stores/createStores';
import type { Services } from '@/stores/Services';

export default function App({ services }: { services: Services }): ReactElement {
  const [stores] = useState(() => createStores(services, services.journalStorage));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoresContext value={stores}>
              <StatusBar barStyle="dark-content" />
              <JournalLoader>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </JournalLoader>
            </StoresContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
