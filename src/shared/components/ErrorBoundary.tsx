import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { PageScrollView } from './screens/PageScrollView';

type State = Readonly<{ hasError: boolean }>;

/** Replaces a tree that failed to render. The stores live above it, so a retry keeps their data. */
export class ErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(): void {
    hideSplashScreen();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

function RecoveryScreen({ onRetry }: Readonly<{ onRetry: () => void }>): ReactElement {
  return (
    <SafeAreaView style={useStyles().screen}>
      <PageScrollView>
        <EmptyState
          icon="construct"
          tone="warning"
          title="화면을 열지 못했어요"
          message="저장한 계산과 입력한 값은 그대로 있어요."
        />
        <Button label="처음 화면으로" onPress={onRetry} />
      </PageScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
