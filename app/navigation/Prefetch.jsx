// Readies the everyday screens once the first page has been painted. It draws nothing.
import { useEffect } from 'react';

import { useToday } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';

import { Entries, PersonDetail, SHEETS } from './screens';

const DELAY_MS = 100;

export function Prefetch() {
  const { format } = useWords();
  const today = useToday();
  useEffect(() => {
    const timer = setTimeout(async () => {
      for (const screen of [SHEETS.Entry, PersonDetail, Entries, SHEETS.PersonForm]) {
        // A failure shows when the screen is opened.
        await screen.prefetch().catch(() => {});
      }
      // The first use of each of the list's date formats is the slow one.
      ['day', 'date', 'weekday', 'weekdayInitial'].forEach((style) => format.dayAs(style, today));
    }, DELAY_MS);
    return () => clearTimeout(timer);
  }, [format, today]);
  return null;
}
