import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CalculationSnapshot, SnapshotOfType } from '@/shared/snapshot/calculationSnapshot';

export type TabParamList = {
  Home: undefined;
  NetPay: undefined;
  Hourly: undefined;
  Severance: undefined;
  Saved: undefined;
};

declare global {
  // React Navigation types useNavigation() from this interface.
  namespace ReactNavigation {
    interface RootParamList {
      Tabs: NavigatorScreenParams<TabParamList>;
      /** `savedId` is set when `snapshot` is a saved record. */
      Breakdown: { snapshot: CalculationSnapshot; savedId?: string };
      /** `breakdownKey` is the route of an unsaved Breakdown, which follows each recalculation. */
      Payslip: { snapshot: SnapshotOfType<'net'>; breakdownKey?: string };
      Compare: undefined;
      Settings: undefined;
    }
  }
}

export type RootStackParamList = Readonly<ReactNavigation.RootParamList>;

export type StackScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;
