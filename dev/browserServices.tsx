import { BottomSheet } from '@/shared/components/BottomSheet';
import { SheetActions } from '@/shared/components/SheetActions';
import { MAX_DATE, MIN_DATE } from '@/shared/form/fieldSchemas';
import type { DatePickerProps, PlatformServices } from '@/shared/platform/platformServices';
import { useTheme } from '@/shared/theme/theme';
import { fontFamilies, radius, spacing } from '@/shared/theme/tokens';
import { useState, type ReactElement } from 'react';

function BrowserDatePicker({
  title,
  initialDate,
  onPick,
  onCancel,
}: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  const [date, setDate] = useState(initialDate);
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <input
        type="date"
        aria-label="날짜"
        min={MIN_DATE}
        max={MAX_DATE}
        value={date}
        onChange={(event) => setDate(event.target.value)}
        style={{
          padding: spacing.lg,
          border: 0,
          borderRadius: radius.field,
          font: `17px ${fontFamilies.semibold}`,
          color: colors.text,
          background: colors.field,
        }}
      />
      <SheetActions
        confirmLabel="확인"
        isDisabled={date === ''}
        onConfirm={() => onPick(date)}
        onCancel={onCancel}
      />
    </BottomSheet>
  );
}

/** Shows the text that a phone would hand to its share sheet. */
async function showShareDialog(text: string): Promise<void> {
  const dialog = document.createElement('dialog');
  const closeButton = document.createElement('button');
  closeButton.textContent = '닫기';
  closeButton.onclick = () => dialog.close();
  dialog.onclose = () => dialog.remove();
  dialog.append(closeButton, text);
  document.body.append(dialog);
  dialog.showModal();
}

export const browserServices: PlatformServices = {
  shareText: showShareDialog,
  DatePicker: BrowserDatePicker,
};
