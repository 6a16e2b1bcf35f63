import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HomeScreen } from '@/features/home/HomeScreen';
import { HourlyScreen } from '@/features/hourly/HourlyScreen';
import { NetPayScreen } from '@/features/netPay/NetPayScreen';
import { SavedScreen } from '@/features/saved/SavedScreen';
import { SeveranceScreen } from '@/features/severance/SeveranceScreen';
import { Icon } from '@/shared/components/Icon';
import { useTheme } from '@/shared/theme/theme';
import { sizes, typography } from '@/shared/theme/tokens';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: 'home' | 'wallet' | 'time' | 'briefcase' | 'bookmark',
): BottomTabNavigationOptions {
  return {
    title,
    // Without this label, iOS announces "tab, 1 of 5" in English.
    tabBarAccessibilityLabel: `${title} 탭`,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'primary' : 'textSecondary'}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.tab,
        tabBarStyle: { height: sizes.tabBar + insets.bottom, elevation: 0 },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={createTabOptions('홈', 'home')} />
      <Tab.Screen
        name="NetPay"
        component={NetPayScreen}
        options={createTabOptions('실수령액', 'wallet')}
      />
      <Tab.Screen
        name="Hourly"
        component={HourlyScreen}
        options={createTabOptions('시급', 'time')}
      />
      <Tab.Screen
        name="Severance"
        component={SeveranceScreen}
        options={createTabOptions('퇴직금·연차', 'briefcase')}
      />
      <Tab.Screen
        name="Saved"
        component={SavedScreen}
        options={createTabOptions('저장', 'bookmark')}
      />
    </Tab.Navigator>
  );
}
