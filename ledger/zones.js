// Between moments and a zone's wall clock, both in minutes since 1970. It asks Intl and never Date,
// which on Hermes takes every clock change for one hour and keeps the zone that it read at launch.
import { cached } from './cached';
import { DAY_MINUTES, MINUTE_MS } from './days';

const clockIn = cached(
  (timeZone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    }),
);

/** What the wall clock in `zone` shows at `moment`. */
export function clockAt(moment, zone) {
  const text = clockIn(zone).format(moment * MINUTE_MS);
  const [month, date, year, shownHour, minute] = text.match(/\d+/g).map(Number);
  // Midnight can come as 24, and an iPhone's own 12-hour setting can overrule ours.
  const hour = /[AP]M/i.test(text)
    ? (shownHour % 12) + (/PM/i.test(text) ? 12 : 0)
    : shownHour % 24;
  return Date.UTC(year, month - 1, date, hour, minute) / MINUTE_MS;
}

/** The first moment at which the wall clock shows `clock`, or undefined if it is skipped. */
export function firstMomentAt(clock, zone) {
  const offsetAt = (moment) => clockAt(moment, zone) - moment;
  const [before, after] = [-DAY_MINUTES, DAY_MINUTES].map((away) => clock - offsetAt(clock + away));
  if (before === after) return before;
  // A repeated time has both, and the one under the earlier offset comes first.
  return [before, after].find((moment) => clockAt(moment, zone) === clock);
}

/** The present in `zone`, to the minute. `now` is in milliseconds. */
export function presentAt(now, zone) {
  const moment = Math.floor(now / MINUTE_MS);
  const shown = new Date(clockAt(moment, zone) * MINUTE_MS).toISOString();
  return { moment, zone, today: shown.slice(0, 10), time: shown.slice(11, 16) };
}
