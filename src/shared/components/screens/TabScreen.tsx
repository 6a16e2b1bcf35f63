import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { WrappingRow } from '../WrappingRow';

type Props = Readonly<{
  title: string;
  headerLeading?: ReactNode;
  headerAction?: ReactNode;
  children: ReactNode;
}>;

/** The frame of a tab: the top safe area and a large title. */
export function TabScreen({ title, headerLeading, headerAction, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <WrappingRow style={styles.header}>
        {headerLeading}
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        {headerAction}
      </WrappingRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { minHeight: 56, paddingLeft: spacing.xl, paddingRight: spacing.lg },
  title: { flexGrow: 1 },
});
