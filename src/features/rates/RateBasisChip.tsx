import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Chip } from '@/shared/components/Chip';

type Props = Readonly<{
  label: string;
  sheetTitle: string;
  description: string;
  renderOptions: (closeSheet: () => void) => ReactNode;
}>;

/** A calculator's header chip, and the sheet in which it picks the rates for that form alone. */
export function RateBasisChip({
  label,
  sheetTitle,
  description,
  renderOptions,
}: Props): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${label}, 바꾸기`}
        trailingIcon="chevron-down"
        onPress={openSheet}
      />
      {isSheetOpen && (
        <BottomSheet title={sheetTitle} onClose={closeSheet}>
          <AppText color="textSecondary">{`${description} 여기서 고른 기준은 이 계산에만 써요.`}</AppText>
          {renderOptions(closeSheet)}
        </BottomSheet>
      )}
    </>
  );
}
