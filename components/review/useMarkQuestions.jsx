// The confirmations before entries are marked or repriced. Each resolves to whether the user agreed.
import { useAsk } from '@/hooks/useAsk';
import { useWords } from '@/hooks/useWords';
import { atRate } from '@/ledger/drafts';
import { totalsOf } from '@/ledger/totals';

import { Figures } from '../Figures';
import { Hint } from '../Text';
import { MarkFigures } from './MarkFigures';

export function useMarkQuestions() {
  const { t, format } = useWords();
  const ask = useAsk();
  const total = (entries) => format.money(totalsOf(entries).all.cents);
  const confirm = (kind) => [{ label: t('common.confirm'), value: true, kind }];

  const mark = ({ entries, status, hasChanged }) =>
    ask({
      title: t(`review.markTitle.${status}`, { count: entries.length }),
      hasChanged,
      body: <MarkFigures entries={entries} status={status} />,
      choices: confirm('pay'),
    });

  function reprice({ entries, people, left, hasChanged }) {
    const rateOf = ({ personId }) => people.find(({ id }) => id === personId).rateCents;
    const rows = [
      ...people.map(({ name, rateCents }) => [name, format.rate(rateCents)]),
      [t('review.oldTotal'), total(entries), 'old-total'],
      [
        t('review.newTotal'),
        total(entries.map((entry) => atRate(entry, rateOf(entry)))),
        'new-total',
      ],
    ];
    return ask({
      title: t('review.rateTitle', { count: entries.length }),
      hasChanged,
      body: (
        <>
          <Figures rows={rows} />
          {left > 0 && <Hint>{t('review.rateKept', { count: left })}</Hint>}
        </>
      ),
      choices: confirm('main'),
    });
  }

  return { mark, reprice };
}
