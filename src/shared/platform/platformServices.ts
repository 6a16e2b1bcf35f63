import { createContext, type ComponentType } from 'react';
import type { CalendarDate } from '@/domain/calendarDate';
import { useRequiredContext } from '../state/useRequiredContext';

/** A date picker is open while it is mounted, and ends with one call of `onPick` or `onCancel`. */
export type DatePickerProps = Readonly<{
  title: string;
  initialDate: CalendarDate;
  onPick: (date: CalendarDate) => void;
  onCancel: () => void;
}>;

export type PlatformServices = Readonly<{
  /** Resolves when the user shares or cancels. */
  shareText: (text: string) => Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
}>;

export const PlatformServicesContext = createContext<PlatformServices | null>(null);
PlatformServicesContext.displayName = 'PlatformServicesContext';

export function usePlatformServices(): PlatformServices {
  return useRequiredContext(PlatformServicesContext);
}
