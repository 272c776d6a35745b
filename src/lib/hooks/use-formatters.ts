import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from './use-services';

interface Formatters {
  formatTime(time: Date): string;
  /** Day and month, with the year if it is not the current one. */
  formatDate(time: Date): string;
  formatNumber(value: number): string;
}

export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  const { clock } = useServices();
  return useMemo(() => getFormatters(language, clock.getCurrentTime), [language, clock]);
}

interface IntlFormats {
  time: Intl.DateTimeFormat;
  date: Intl.DateTimeFormat;
  dateWithYear: Intl.DateTimeFormat;
  number: Intl.NumberFormat;
}

/** Constructing an Intl format is slow on a phone, so list rows share one set a time-zone offset. */
const formatsByKey = new Map<string, IntlFormats>();

function getIntlFormats(language: string, currentTime: Date): IntlFormats {
  const key = `${language} ${currentTime.getTimezoneOffset()}`;
  const locale = `${language}-IN`;
  const formats = formatsByKey.get(key) ?? {
    time: new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' }),
    date: new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' }),
    dateWithYear: new Intl.DateTimeFormat(locale, { dateStyle: 'medium' }),
    number: new Intl.NumberFormat(locale),
  };
  formatsByKey.set(key, formats);
  return formats;
}

function getFormatters(language: string, getCurrentTime: () => Date): Formatters {
  const getFormats = (): IntlFormats => getIntlFormats(language, getCurrentTime());
  return {
    formatTime: (time) => getFormats().time.format(time),
    formatDate: (time) =>
      time.getFullYear() === getCurrentTime().getFullYear()
        ? getFormats().date.format(time)
        : getFormats().dateWithYear.format(time),
    formatNumber: (value) => getFormats().number.format(value),
  };
}
