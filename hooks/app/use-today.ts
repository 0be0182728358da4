import { useEffect, useState } from 'react';
import { formatCalendarDate } from '@/domain/calendar-date';
import { useAppStateChange } from './use-app-state-change';

const REFRESH_INTERVAL_MS = 60_000;

const getToday = () => formatCalendarDate(new Date());

/** The device's calendar date as YYYY-MM-DD, kept current past midnight. */
export function useToday(): string {
  const [today, setToday] = useState(getToday);
  useAppStateChange(() => setToday(getToday()));
  useEffect(() => {
    const timer = setInterval(() => setToday(getToday()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return today;
}
