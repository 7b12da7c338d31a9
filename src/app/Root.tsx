import { useEffect, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SaveAlertContext } from '@/components/saveAlert';
import { TouchRoot } from '@/components/touch/TouchSurface';
import type { SaveStore } from '@/state/saveStore';
import { SaveContext } from '@/state/useSave';
import { useSaveAlert } from '@/state/useSaveAlert';
import { CrashBoundary } from './CrashBoundary';
import { Fonts } from './Fonts';
import { Navigator } from './Navigator';

export function Root({ store }: { store: SaveStore }) {
  useEffect(() => store.watch(), [store]);

  return (
    <TouchRoot>
      <StatusBar hidden />
      <SafeAreaProvider>
        <SaveContext value={store}>
          <Fonts>
            <SaveAlert>
              <CrashBoundary>
                <Navigator />
              </CrashBoundary>
            </SaveAlert>
          </Fonts>
        </SaveContext>
      </SafeAreaProvider>
    </TouchRoot>
  );
}

function SaveAlert({ children }: { children: ReactNode }) {
  return <SaveAlertContext value={useSaveAlert()}>{children}</SaveAlertContext>;
}
