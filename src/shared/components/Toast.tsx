import { useCallback, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider, useToast } from 'react-native-toast-notifications';
import { createThemedStyles } from '../theme/theme';
import { radius, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

const TOAST_DURATION_MS = 2_500;
const ACTION_TOAST_DURATION_MS = 8_000;
/** Clears the tab bar and a calculator's footer above it. */
const BOTTOM_BAR_CLEARANCE = sizes.tabBar + sizes.button + spacing.xxl;

type ToastAction = Readonly<{ label: string; onPress: () => void }>;
type ToastViewProps = Readonly<{ message: string; action?: ToastAction; onHide: () => void }>;

export function AppToastProvider({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const offsetBottom = BOTTOM_BAR_CLEARANCE + insets.bottom;
  return (
    <ToastProvider
      offsetBottom={offsetBottom}
      swipeEnabled={false}
      renderToast={({ message, data, onHide }) => (
        <ToastView message={String(message)} action={data} onHide={onHide} />
      )}
    >
      {children}
    </ToastProvider>
  );
}

/** Returns a function that shows a toast and announces it, since the library does not. */
export function useShowToast(): (message: string, action?: ToastAction) => void {
  const toast = useToast();
  return useCallback(
    (message, action) => {
      toast.show(message, {
        data: action,
        duration: action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
      });
      AccessibilityInfo.announceForAccessibility(
        action ? `${message}. ${action.label} 버튼이 있어요` : message,
      );
    },
    [toast],
  );
}

function ToastView({ message, action, onHide }: ToastViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <AppText variant="detail" color="onToast" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          color="toastAction"
          onPress={() => {
            onHide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: colors.toast,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
}));
