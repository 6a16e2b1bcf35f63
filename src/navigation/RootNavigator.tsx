import { NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { BreakdownScreen } from '@/features/breakdown/BreakdownScreen';
import { CompareScreen } from '@/features/compare/CompareScreen';
import { PayslipScreen } from '@/features/payslip/PayslipScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { useTheme, type Theme } from '@/shared/theme/theme';
import { fontFamilies, typography } from '@/shared/theme/tokens';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator({ onReset }: Readonly<{ onReset: () => void }>): ReactElement {
  const theme = useTheme();
  return (
    <NavigationContainer theme={createNavigationTheme(theme)} onReady={hideSplashScreen}>
      <Stack.Navigator
        screenOptions={{
          headerBackButtonDisplayMode: 'minimal',
          headerShadowVisible: false,
          headerStyle: { backgroundColor: theme.colors.background },
          headerTintColor: theme.colors.text,
          headerTitleAlign: 'center',
          headerTitleStyle: {
            fontFamily: fontFamilies.bold,
            fontSize: typography.heading.fontSize,
          },
        }}
      >
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ title: '또박급여', headerShown: false }}
        />
        <Stack.Screen
          name="Breakdown"
          component={BreakdownScreen}
          options={{ title: '계산 내역' }}
        />
        <Stack.Screen
          name="Payslip"
          component={PayslipScreen}
          options={{ title: '명세서와 맞춰 보기' }}
        />
        <Stack.Screen name="Compare" component={CompareScreen} options={{ title: '비교' }} />
        <Stack.Screen name="Settings" options={{ title: '설정' }}>
          {() => <SettingsScreen onReset={onReset} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    colors: { ...colors, card: colors.surface, notification: colors.danger },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
}
