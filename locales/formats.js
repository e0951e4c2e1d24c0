// Amounts, lengths, days and times as the user's region writes them.
import { cached } from '@/ledger/cached';
import { daysFrom, monthsLater } from '@/ledger/days';
import { plainDecimal } from '@/ledger/money';
import { endsNextDay } from '@/ledger/shifts';

const A_SUNDAY = '2023-01-01';
const TWO_DECIMALS = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
const DAY_STYLES = {
  day: { weekday: 'short', month: 'short', day: 'numeric' },
  dayWithYear: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
  date: { month: 'short', day: 'numeric' },
  dateWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  weekday: { weekday: 'short' },
  weekdayName: { weekday: 'long' },
  weekdayInitial: { weekday: 'narrow' },
  month: { month: 'short' },
  monthName: { month: 'long' },
  monthInitial: { month: 'narrow' },
  monthWithYear: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
};

/** Much is cached: an Intl formatter is slow to build, and rows repeat days, times and lengths. */
export function createFormats({ region, currency, thisYear, t }) {
  const numberStyles = {
    money: { style: 'currency', currency, ...TWO_DECIMALS },
    figure: TWO_DECIMALS,
    count: {},
  };
  const numbers = cached(
    (style) => new Intl.NumberFormat(region.numberLocale, numberStyles[style]),
  );
  // A day parses as midnight UTC, so it is shown in UTC and cannot slip with the device's zone.
  const dayFormats = cached(
    (style) =>
      new Intl.DateTimeFormat(region.dateLocale, { ...DAY_STYLES[style], timeZone: 'UTC' }),
  );
  const dayAs = (style, day) => dayFormats(style).format(new Date(day));
  const inThisYear = (day) => day.startsWith(thisYear);

  const money = (cents) => numbers('money').format(cents / 100);
  const figure = (cents) => numbers('figure').format(cents / 100);
  const count = (value) => numbers('count').format(value);
  const day = cached((value) => dayAs(inThisYear(value) ? 'day' : 'dayWithYear', value));

  const length = cached((total) => {
    const [hours, minutes] = [Math.floor(total / 60), total % 60];
    const key = minutes === 0 ? 'hours' : hours === 0 ? 'minutes' : 'both';
    return t(`length.${key}`, { hours: count(hours), minutes: count(minutes) });
  });

  function clockText(value, digits) {
    if (region.uses24hourClock) return value;
    const hour = Number(value.slice(0, 2));
    return t(hour < 12 ? 'time.am' : 'time.pm', { clock: `${hour % 12 || 12}${digits}` });
  }
  const time = cached((value) => clockText(value, value.slice(2)));

  function times(shift) {
    const start = time(shift.startTime);
    if (shift.endTime === '00:00') return t('time.toMidnight', { start });
    return t(endsNextDay(shift) ? 'time.overnight' : 'time.span', {
      start,
      end: time(shift.endTime),
    });
  }

  function dayRange(from, to) {
    if (from === to) return day(from);
    const style = inThisYear(from) && inThisYear(to) ? 'date' : 'dateWithYear';
    const sameYear = from.slice(0, 4) === to.slice(0, 4);
    return t('time.days', { from: dayAs(sameYear ? 'date' : style, from), to: dayAs(style, to) });
  }

  const rate = (cents) => t('money.perHour', { rate: money(cents) });

  /** An entry's times, if it has them, and its length. */
  const shift = (entry) =>
    [entry.startTime && times(entry), length(entry.minutes)].filter(Boolean).join(' · ');

  /** One of `warningsOf`, in full. */
  function warning({ entry, name, other }, { withDay } = {}) {
    const text = t(`warning.${name}`, {
      length: length(entry.minutes),
      rate: rate(entry.rateCentsSnapshot),
      day: other && day(other.date),
      shift: other && shift(other),
    });
    return withDay ? t('warning.onDay', { day: day(entry.date), text }) : text;
  }

  return {
    money,
    length,
    time,
    /** A whole hour, as short as the clock allows. */
    hour: (value) => clockText(value, ''),
    times,
    timesOrLength: (entry) => (entry.startTime ? times(entry) : length(entry.minutes)),
    day,
    dayAs,
    /** The names of the months from January, and of the weekdays from Sunday. */
    calendar: cached(() => ({
      months: Array.from({ length: 12 }, (_, month) =>
        dayAs('monthName', monthsLater(A_SUNDAY, month)),
      ),
      weekdays: daysFrom(A_SUNDAY, 7).map((value) => dayAs('weekdayName', value)),
    })),
    dayRange,
    /** Days of the last fortnight, which need no month once there are several. */
    days: (all) =>
      all.length === 1
        ? day(all[0])
        : all.map((value) => `${dayAs('weekday', value)} ${Number(value.slice(8))}`).join(', '),
    figure,
    signedMoney: (cents) => (cents > 0 ? `+${money(cents)}` : money(cents)),
    rate,
    /** Cents as they would be typed into a field. */
    typed: (cents) => plainDecimal(cents).replace('.', region.decimalSeparator),
    shift,
    working: ({ minutes, rateCentsSnapshot, amountCents }) =>
      t('money.working', {
        length: length(minutes),
        rate: figure(rateCentsSnapshot),
        amount: figure(amountCents),
      }),
    warning,
    /** A tally from `ledger/totals`, without its money. */
    tally: (tally) => t('review.tally', { count: tally.count, length: length(tally.minutes) }),
  };
}
