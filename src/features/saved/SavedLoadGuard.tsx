import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { PageScrollView } from '@/shared/components/screens/PageScrollView';
import { useTheme } from '@/shared/theme/theme';
import { useSavedList } from './savedListStore';

/** Renders `children` once the records have loaded, and the loading or failed state until then. */
export function SavedLoadGuard({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const status = useSavedList((state) => state.status);
  const loadRecords = useSavedList((state) => state.loadRecords);

  if (status === 'loaded') return children;
  if (status === 'loading') {
    return (
      <ActivityIndicator
        aria-label="저장한 계산을 불러오고 있어요"
        size="large"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <PageScrollView>
      <EmptyState
        icon="alert-circle"
        tone="warning"
        title="불러오지 못했어요"
        message={'저장한 계산은 지워지지 않았어요.\n다시 불러와 주세요.'}
      />
      <Button label="다시 불러오기" icon="refresh" onPress={loadRecords} />
    </PageScrollView>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
