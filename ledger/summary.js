// Totals for a week, month or year. An entry counts on the day worked.
import { entriesBetween } from './book';
import { dayNumber, daysFrom, monthsLater } from './days';
import { byPerson, grouped, totalsOf } from './totals';

export function summarise(book, unit, { from, to }) {
  const entries = entriesBetween(book, from, to);
  const ofPerson = byPerson(entries);
  const isYear = unit === 'year';
  const ofBar = grouped(entries, ({ date }) => (isYear ? `${date.slice(0, 7)}-01` : date));
  const barDays = isYear
    ? Array.from({ length: 12 }, (_, month) => monthsLater(from, month))
    : daysFrom(from, dayNumber(to) - dayNumber(from) + 1);
  return {
    totals: totalsOf(entries),
    people: [
      ...book.people.filter((person) => !person.archived),
      ...book.people.filter((person) => person.archived && ofPerson.has(person.id)),
    ].map((person) => ({ person, totals: totalsOf(ofPerson.get(person.id) ?? []) })),
    bars: barDays.map((day) => ({ day, minutes: totalsOf(ofBar.get(day) ?? []).all.minutes })),
  };
}
