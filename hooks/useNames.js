// People's names, with as much more as tells namesakes apart.
import { useMemo } from 'react';

import { distinctionOf, nameKey } from '@/ledger/names';

import { usePeople } from './useStores';
import { useWords } from './useWords';

/** Each living person's name, by id. */
export function useNames() {
  const people = usePeople();
  const { t, format } = useWords();
  return useMemo(() => {
    function nameOf(person) {
      const name = nameKey(person) ? person.name : t('people.unnamed');
      const { role, rateCents, place } = distinctionOf(person, people);
      const details = [role && t(`role.${role}`), rateCents && format.rate(rateCents), place];
      return role
        ? t('people.namesake', { name, details: details.filter(Boolean).join(', ') })
        : name;
    }
    return Object.fromEntries(people.map((person) => [person.id, nameOf(person)]));
  }, [people, t, format]);
}
