// What it takes to tell people apart.
import { fold, visiblePart } from './text';

export const nameKey = (person) => fold(visiblePart(person.name));

/**
 * What must follow this person's name among `people`: nothing, their role, also their rate, or
 * failing all that their `place` among those alike.
 */
export function distinctionOf(person, people) {
  const sameName = people.filter((other) => nameKey(other) === nameKey(person));
  const sameRole = sameName.filter((other) => other.role === person.role);
  const alike = sameRole.filter((other) => other.rateCents === person.rateCents);
  return {
    role: sameName.length > 1 && person.role,
    rateCents: sameRole.length > 1 && person.rateCents,
    place: alike.length > 1 && alike.indexOf(person) + 1,
  };
}
