import type { ReactElement } from 'react';
import { useSubmission } from '../state/useSubmission';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { FieldError } from './fields/FieldError';
import { SheetActions } from './SheetActions';

type Props = Readonly<{
  title: string;
  message: string;
  confirmLabel: string;
  failureMessage: string;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}>;

/** Asks before a destructive write. It closes when `onConfirm` resolves, and stays if it rejects. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  failureMessage,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { isPending, errorMessage, submitTask } = useSubmission(() => failureMessage);
  return (
    <BottomSheet title={title} isBusy={isPending} onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      <FieldError message={errorMessage} />
      <SheetActions
        confirmLabel={confirmLabel}
        isDestructive
        isBusy={isPending}
        onConfirm={() => submitTask(() => onConfirm().then(onClose))}
        onCancel={onClose}
      />
    </BottomSheet>
  );
}
