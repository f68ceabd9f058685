import { focusManager } from '@tanstack/react-query';
import { startOfToday } from 'date-fns/startOfToday';
import { useCalendars } from 'expo-localization';
import { useMemo, useSyncExternalStore } from 'react';
import type { DateContext } from '../domain/conversationList';

/** The device's date and clock format. The date updates when the app returns to the foreground. */
export function useDateContext(): DateContext {
  const todayEpochMs = useSyncExternalStore(focusManager.subscribe, () => startOfToday().getTime());
  const uses24HourClock = useCalendars()[0].uses24hourClock ?? false;
  return useMemo(
    () => ({ today: new Date(todayEpochMs), uses24HourClock }),
    [todayEpochMs, uses24HourClock],
  );
}
