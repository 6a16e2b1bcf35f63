import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { WrappingRow } from './WrappingRow';

type Props = Readonly<{
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}>;

export const SheetActions = memo(function SheetActions({
  confirmLabel,
  onConfirm,
  onCancel,
  isDestructive,
  isDisabled,
  isBusy,
}: Props): ReactElement {
  return (
    <WrappingRow style={styles.row}>
      <Button
        label="취소"
        variant="secondary"
        isDisabled={isBusy}
        onPress={onCancel}
        style={styles.cancel}
      />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isDisabled={isDisabled}
        isBusy={isBusy}
        onPress={onConfirm}
        style={styles.confirm}
      />
    </WrappingRow>
  );
});

const styles = StyleSheet.create({
  row: { rowGap: spacing.sm },
  cancel: { flexGrow: 2 },
  confirm: { flexGrow: 3 },
});
