import { useTranslation } from 'react-i18next';
import { formatCalendarDate, parseCalendarDate } from '@/domain/calendar-date';
import { useToday } from './use-today';

const TIME_FORMAT = { hour: 'numeric', minute: '2-digit' } as const;
const DATE_TIME_FORMAT = {
  ...TIME_FORMAT,
  year: 'numeric',
  month: 'short',
  day: 'numeric',
} as const;
const DAY_FORMAT = { weekday: 'long', month: 'long', day: 'numeric' } as const;

export function useDateFormats() {
  const { language } = useTranslation().i18n;
  const today = useToday();
  return {
    /** Leaves out the date if it is today's. */
    formatTimestamp(timestamp: number): string {
      const isToday = formatCalendarDate(new Date(timestamp)) === today;
      return new Intl.DateTimeFormat(language, isToday ? TIME_FORMAT : DATE_TIME_FORMAT).format(
        timestamp
      );
    },
    formatDay: (date: string) =>
      new Intl.DateTimeFormat(language, DAY_FORMAT).format(parseCalendarDate(date)),
  };
}
