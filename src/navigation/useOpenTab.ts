import { useNavigation } from '@react-navigation/native';
import type { TabParamList } from './routes';

/** Returns a function that shows a tab, closing any stack screens above the tabs. */
export function useOpenTab(): (screen: keyof TabParamList) => void {
  const navigation = useNavigation();
  return (screen) => navigation.navigate('Tabs', { screen }, { pop: true });
}
