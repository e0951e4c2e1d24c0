// The shapes of stored records: people, entries, settings, and the stubs that a purge leaves.
import { DAY_MINUTES, isDay } from './days';
import { amountFor, MAX_RATE_CENTS } from './money';
import { isTime } from './shifts';
import { fitsIn, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './text';

export const ROLES = ['nanny', 'babysitter', 'tutor', 'cleaner', 'other'];
export const WEEK_STARTS = ['mon', 'sun'];

export function kindOf(record) {
  if ('personId' in record) return 'entry';
  if ('name' in record) return 'person';
  return 'value' in record ? 'setting' : 'stub';
}

/** A record's next `updatedAt`: it moves forward even when this device's clock is behind. */
export const nextStamp = (previous, now) =>
  new Date(previous ? Math.max(now, Date.parse(previous.updatedAt) + 1) : now).toISOString();

const text = (test) => (value) => typeof value === 'string' && test(value);
const matching = (pattern) => text((value) => pattern.test(value));
const oneOf = (values) => (value) => values.includes(value);
const upTo = (limit) => (value) => Number.isInteger(value) && value >= 1 && value <= limit;
const orNull = (test) => (value) => value === null || test(value);

const flag = oneOf([true, false]);
const id = matching(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i);
const stamp = text(
  (value) =>
    /^.{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/.test(value) &&
    value >= '1970' &&
    isDay(value.slice(0, 10)),
);
const note = text((value) => fitsIn(value, MAX_NOTE_LENGTH));
const common = { id, note, createdAt: stamp, updatedAt: stamp, deleted: flag };

const SETTING_VALUES = { currency: matching(/^[A-Z]{3}$/), weekStart: oneOf(WEEK_STARTS) };

const FIELDS = {
  person: Object.entries({
    ...common,
    name: text((value) => value !== '' && fitsIn(value, MAX_NAME_LENGTH)),
    role: oneOf(ROLES),
    rateCents: upTo(MAX_RATE_CENTS),
    archived: flag,
  }),
  entry: Object.entries({
    ...common,
    personId: id,
    date: text(isDay),
    startTime: orNull(text(isTime)),
    endTime: (value, { startTime }) =>
      startTime === null ? value === null : text(isTime)(value) && value !== startTime,
    minutes: upTo(DAY_MINUTES),
    rateCentsSnapshot: upTo(MAX_RATE_CENTS),
    amountCents: (value, entry) => value === amountFor(entry.minutes, entry.rateCentsSnapshot),
    status: oneOf(['unpaid', 'paid']),
    paidMarkedAt: orNull(stamp),
  }),
  setting: Object.entries({
    id: oneOf(Object.keys(SETTING_VALUES)),
    value: (value, setting) => SETTING_VALUES[setting.id](value),
    chosen: flag,
    updatedAt: stamp,
  }),
  stub: Object.entries({ id, updatedAt: stamp, deleted: oneOf([true]) }),
};

/** Whether a value from anywhere is a record with exactly its kind's fields. */
export function isWellFormed(record) {
  if (typeof record !== 'object' || record === null) return false;
  const fields = FIELDS[kindOf(record)];
  return (
    Object.keys(record).length === fields.length &&
    fields.every(([name, test]) => test(record[name], record))
  );
}
