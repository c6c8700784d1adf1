import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo } from 'react';
import { Keyboard, StatusBar, StyleSheet, View } from 'react-native';
import { OverlayProvider } from '../components/overlay/OverlayProvider';
import { AccountContext } from '../hooks/useAccount';
import { useAppSelector } from '../hooks/useAppSelector';
import { useTheme } from '../hooks/useTheme';
import {
  selectAccount,
  selectIsAppCovered,
} from '../redux/session/session-selectors';
import { SessionScreen } from '../screens/auth/SessionScreen';
import { SafetySheetPrefetch } from '../screens/material/SafetySheetPrefetch';
import { ClockPrompts } from '../screens/today/ClockPrompts';
import { BaseSubscriptions } from './BaseSubscriptions';
import { PushHandler } from './PushHandler';
import { StackNavigator } from './StackNavigator';

/** The lock covers the app without unmounting it, so that a form keeps its input. */
export function RootView(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const account = useAppSelector(selectAccount);
  const hasPin = useAppSelector(
    ({ session }) => session.stage === 'locked' || session.stage === 'unlocked',
  );
  const isCovered = useAppSelector(selectIsAppCovered);

  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        background: colors.background,
        primary: colors.primary,
      },
    };
  }, [colors, colorScheme]);

  useEffect(() => {
    if (isCovered) {
      Keyboard.dismiss();
    }
  }, [isCovered]);

  const background = { backgroundColor: colors.background };
  return (
    <View style={[styles.fill, background]}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {account && <BaseSubscriptions account={account} />}
      {account && hasPin && (
        <View
          style={[styles.fill, isCovered && styles.covered]}
          aria-hidden={isCovered}
        >
          <AccountContext value={account}>
            <NavigationContainer theme={navigationTheme}>
              <OverlayProvider>
                <StackNavigator />
                <ClockPrompts />
                <PushHandler />
                <SafetySheetPrefetch />
              </OverlayProvider>
            </NavigationContainer>
          </AccountContext>
        </View>
      )}
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, background]}>
          <OverlayProvider>
            <SessionScreen />
          </OverlayProvider>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
