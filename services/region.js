// What the device says about money, numbers, clocks and weeks.
import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';

const SUNDAY = 1;
// iOS gives these regions their own calendar, and Hermes cannot reliably ask it for another.
const OWN_CALENDAR = ['AF', 'IR', 'SA', 'TH'];

/** Dates are Gregorian and in the app's language, in the order that the region writes them. */
function dateLocaleOf(regionCode) {
  if (!regionCode) return 'en';
  return OWN_CALENDAR.includes(regionCode) ? 'en-GB' : `en-${regionCode}`;
}

export const deviceTimeZone = () => getCalendars()[0].timeZone;

export function deviceRegion() {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    numberLocale: languageTag,
    dateLocale: dateLocaleOf(regionCode),
    decimalSeparator: decimalSeparator ?? '.',
    currency: currencyCode ?? countryToCurrency[regionCode] ?? 'USD',
    uses24hourClock:
      uses24hourClock ??
      !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12,
    weekStart: firstWeekday === SUNDAY ? 'sun' : 'mon',
  };
}
