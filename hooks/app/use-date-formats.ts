import { useTranslation } from 'react-i18next';
import { formatCalendarDate, parseCalendarDate } from '@/domain/calendar-date';
import { useToday } from './use-today';

const TIME_FORMAT = { hour: 'numeric', minute: '2-digit' } as const;
const SHORT_DATE_FORMAT = { month: 'short', day: 'numeric' } as const;
const DATE_TIME_FORMAT = { ...TIME_FORMAT, ...SHORT_DATE_FORMAT, year: 'numeric' } as const;
const DAY_FORMAT = { weekday: 'long', month: 'long', day: 'numeric' } as const;

export function useDateFormats() {
  const { language } = useTranslation().i18n;
  const today = useToday();

  /** Returns only the time if `timestamp` is today's. */
  function formatMoment(timestamp: number, otherDayFormat: Intl.DateTimeFormatOptions): string {
    const isToday = formatCalendarDate(new Date(timestamp)) === today;
    return new Intl.DateTimeFormat(language, isToday ? TIME_FORMAT : otherDayFormat).format(
      timestamp
    );
  }

  return {
    formatTimestamp: (timestamp: number) => formatMoment(timestamp, DATE_TIME_FORMAT),
    formatShortTimestamp: (timestamp: number) => formatMoment(timestamp, SHORT_DATE_FORMAT),
    formatDay: (date: string) =>
      new Intl.DateTimeFormat(language, DAY_FORMAT).format(parseCalendarDate(date)),
  };
}
