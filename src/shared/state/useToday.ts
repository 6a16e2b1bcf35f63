import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toCalendarDate, type CalendarDate } from '@/domain/calendarDate';

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

/** Calls `listener` each time the app returns to the foreground, and returns the unsubscriber. */
export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
  return () => subscription.remove();
}

/** Returns the device's date, which stays current when the app resumes on a later day. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToForeground, getToday);
}
