import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { toCalendarDate, type CalendarDate } from '@/domain/calendarDate';
import { BottomSheet } from '../components/BottomSheet';
import { SheetActions } from '../components/SheetActions';
import { MAX_DATE, MIN_DATE } from '../form/fieldSchemas';
import { useTheme } from '../theme/theme';
import type { DatePickerProps } from './platformServices';

/** Noon keeps the day when JavaScript and the system disagree on a historical UTC offset. */
function toLocalNoon(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
}

const DATE_LIMITS = { minimumDate: toLocalNoon(MIN_DATE), maximumDate: toLocalNoon(MAX_DATE) };

export function AndroidDatePicker({ initialDate, onPick, onCancel }: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...DATE_LIMITS,
      mode: 'date',
      value: toLocalNoon(initialDate),
      positiveButton: { label: '확인' },
      negativeButton: { label: '취소' },
      onValueChange: (_event, date) => onPick(toCalendarDate(date)),
      onDismiss: onCancel,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

export function IosDatePicker({
  title,
  initialDate,
  onPick,
  onCancel,
}: DatePickerProps): ReactElement {
  const { scheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => toLocalNoon(initialDate));
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <DateTimePicker
        {...DATE_LIMITS}
        mode="date"
        display="spinner"
        locale="ko-KR"
        themeVariant={scheme}
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
      <SheetActions
        confirmLabel="확인"
        onConfirm={() => onPick(toCalendarDate(selectedDate))}
        onCancel={onCancel}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
