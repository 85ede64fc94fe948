// The root of the app: holds the splash until fonts load, then mounts the providers and the stack.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { EmptyState, Screen } from '../../components/kit/index.js';
import { DoubleTapShield } from '../../components/kit/DoubleTapShield.js';
import { PromptHost } from '../../components/kit/PromptHost.js';
import { ToastTimer } from '../../components/kit/Toast.js';
import { LookProvider, useLook } from '../../contexts/LookContext.js';
import { noteActivity } from '../../stores/handOver.js';
import { usePrompts } from '../../stores/promptStore.js';
import { resumeSession, suspendSession } from '../../stores/sessionStore.js';
import { useBundledFonts } from '../../hooks/useBundledFonts.js';
import { askForTurn, useSoleTab } from '../../hooks/useSoleTab';
import { shellWords } from '../../locales/shell.js';
import { Insecure, IS_INSECURE } from '../homeScreen/Insecure.js';
import { Upkeep } from '../homeScreen/Upkeep';
import { Gate } from './Gate.js';

SplashScreen.preventAutoHideAsync();

function Themed({ children }) {
  const { dark, palette } = useLook();
  const prompting = usePrompts(({ prompt }) => prompt !== null);
  const base = dark ? DarkTheme : DefaultTheme;
  const { background, border } = palette;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background, border } }}>
      <View onTouchStart={noteActivity} style={[styles.fill, { backgroundColor: background }]}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        {/* TalkBack would otherwise read what lies under a prompt. */}
        <View
          importantForAccessibility={prompting ? 'no-hide-descendants' : 'auto'}
          style={styles.fill}
        >
          {children}
        </View>
        <PromptHost />
        <ToastTimer />
        <DoubleTapShield />
      </View>
    </ThemeProvider>
  );
}

export function AppFrame() {
  const fontsReady = useBundledFonts();
  const soleTab = useSoleTab();

  useEffect(() => {
    if (fontsReady) SplashScreen.hideAsync();
  }, [fontsReady]);

  // The store opens while the fonts load.
  useEffect(() => {
    if (!soleTab || IS_INSECURE) return undefined;
    resumeSession();
    return suspendSession;
  }, [soleTab]);

  if (!fontsReady) return null;
  return (
    <LookProvider>
      <Themed>
        {soleTab && (IS_INSECURE ? <Insecure /> : <Gate />)}
        {soleTab && <Upkeep />}
        {soleTab === false && (
          <Screen>
            <EmptyState
              icon="browsers-outline"
              title={shellWords.secondTab}
              message={shellWords.secondTabHelp}
              action={{ title: shellWords.useHere, onPress: askForTurn }}
            />
          </Screen>
        )}
      </Themed>
    </LookProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
