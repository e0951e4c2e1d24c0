// Translated text and regional formats, built once for the whole app.
import { createContext, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_RATE_CENTS } from '@/ledger/money';
import { Refusal } from '@/ledger/refusal';
import { createFormats } from '@/locales/formats';
import { ServiceFailure } from '@/services/failure';

import { useCurrency, useLedger, useStores } from './useStores';

export const WordsContext = createContext(null);

/** Gives `{ t, format, explain }`. `explain(error)` says why something was refused or not saved. */
export const useWords = () => use(WordsContext);

export function useWordsValue() {
  const { t } = useTranslation();
  const { region } = useStores();
  const currency = useCurrency();
  const thisYear = useLedger((state) => state.present?.today.slice(0, 4));

  return useMemo(() => {
    const format = createFormats({ region, currency, thisYear, t });
    function explain(error) {
      if (error instanceof ServiceFailure) return t(`failure.${error.code}`);
      if (!(error instanceof Refusal)) return t('failure.bug');
      const { date, time, minutes } = error.details;
      return t(`refusal.${error.code}`, {
        ...error.details,
        date: date && format.day(date),
        time: time && format.time(time),
        length: minutes && format.length(minutes),
        maxRate: format.figure(MAX_RATE_CENTS),
      });
    }
    return { t, format, explain };
  }, [region, currency, thisYear, t]);
}
