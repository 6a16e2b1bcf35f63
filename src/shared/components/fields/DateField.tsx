import { memo, useCallback, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { TextFieldBinding } from '../../form/bindForm';
import { dateFieldSchema } from '../../form/fieldSchemas';
import { formatDate } from '../../format/dateFormat';
import { usePlatformServices } from '../../platform/platformServices';
import { getToday } from '../../state/useToday';
import { IconButton } from '../IconButton';
import { StackedField } from './FieldLayouts';
import { InputBox } from './InputBox';

type Props = TextFieldBinding & Readonly<{ label: string }>;

/** A date that can be typed, or picked in the phone's own picker. */
export const DateField = memo(function DateField({
  label,
  value,
  error,
  onChange,
  onFocus,
  onBlur,
}: Props): ReactElement {
  const { DatePicker } = usePlatformServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = dateFieldSchema.safeParse(value).data;

  function handleBlur(): void {
    if (date && formatDate(date) !== value) onChange(formatDate(date));
    onBlur();
  }

  const openPicker = useCallback(() => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }, []);

  return (
    <>
      <StackedField label={label} error={error}>
        <InputBox
          aria-label={label}
          placeholder="숫자 8자리"
          keyboardType="number-pad"
          selectTextOnFocus
          value={value}
          hasError={error !== undefined}
          onChangeText={onChange}
          onFocus={onFocus}
          onBlur={handleBlur}
          trailing={
            <IconButton
              icon="calendar-outline"
              size={20}
              color="textSecondary"
              label={`${label} 달력에서 고르기`}
              onPress={openPicker}
            />
          }
        />
      </StackedField>
      {isPickerOpen && (
        <DatePicker
          title={label}
          initialDate={date ?? getToday()}
          onPick={(pickedDate) => {
            setIsPickerOpen(false);
            onChange(formatDate(pickedDate));
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
});
