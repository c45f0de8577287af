import type { IsoDate, IsoDateTime } from './records';

const DATE_STYLES = {
  /** 8 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Fri, 8 Jan 2027 */
  weekday: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** Friday 8 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** January 2027 */
  monthAndYear: { month: 'long', year: 'numeric' },
  /** Jan 2027 */
  shortMonthAndYear: { month: 'short', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  shortWeekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormat {
  formatDate: (date: IsoDate, style?: DateStyle) => string;
  formatDateTime: (dateTime: IsoDateTime) => string;
}

/** Constructing an `Intl.DateTimeFormat` is slow on Hermes, so each is created once. */
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Dates are parsed and formatted in one fixed zone, so the device's zone cannot shift the day. */
function getFormatter(locale: string, style: DateStyle): Intl.DateTimeFormat {
  const key = `${locale} ${style}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
  formatters.set(key, formatter);
  return formatter;
}

export function createDateFormat(locale: string): DateFormat {
  return {
    formatDate: (date, style = 'medium') =>
      getFormatter(locale, style).format(new Date(`${date}T12:00Z`)),
    formatDateTime: dateTime =>
      new Date(dateTime).toLocaleString(locale, {
        ...DATE_STYLES.medium,
        hour: 'numeric',
        minute: '2-digit',
      }),
  };
}
