// The way back from a screen that threw, and from an address that leads nowhere.
import { useEffect } from 'react';
import { router } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { Button, EmptyState, Screen, Type } from '../../components/kit/index.js';
import { LookProvider } from '../../contexts/LookContext.js';
import { kitWords } from '../../locales/kit.js';
import { shellWords } from '../../locales/shell.js';

export function Crashed({ error, retry }) {
  useEffect(() => {
    SplashScreen.hideAsync();
  }, []);
  const startOver = () => {
    router.replace('/');
    retry();
  };
  return (
    <LookProvider>
      <Screen
        footer={
          <>
            <Button title={shellWords.backToScan} onPress={startOver} />
            <Button variant="secondary" title={kitWords.retry} onPress={retry} />
          </>
        }
      >
        <EmptyState
          icon="alert-circle-outline"
          title={shellWords.crashed}
          message={shellWords.crashedHelp}
        >
          <Type variant="note" tone="muted" center selectable>
            {error.message}
          </Type>
        </EmptyState>
      </Screen>
    </LookProvider>
  );
}

export function NoSuchPage() {
  return (
    <Screen>
      <EmptyState
        icon="help-circle-outline"
        title={shellWords.notFound}
        action={{ title: shellWords.backToScan, onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
