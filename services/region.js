// What the device says about money, numbers, clocks and weeks.
import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';

const SUNDAY = 1;

export function deviceRegion() {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    numberLocale: languageTag,
    // Dates are in the app's language, in the order that the region writes them.
    dateLocale: regionCode ? `en-${regionCode}` : 'en',
    decimalSeparator: decimalSeparator ?? '.',
    currency: currencyCode ?? countryToCurrency[regionCode] ?? 'USD',
    uses24hourClock:
      uses24hourClock ??
      !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12,
    weekStart: firstWeekday === SUNDAY ? 'sun' : 'mon',
  };
}
