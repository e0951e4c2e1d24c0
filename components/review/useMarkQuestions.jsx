// The confirmations before entries are marked or repriced. Each resolves to whether the user agreed.
import { useNavigation } from '@react-navigation/native';

import { useAsk } from '@/hooks/useAsk';
import { useNames } from '@/hooks/useNames';
import { useWords } from '@/hooks/useWords';
import { atRate } from '@/ledger/drafts';
import { totalsOf } from '@/ledger/totals';

import { Figures } from '../Figures';
import { Hint } from '../Text';
import { MarkFigures } from './MarkFigures';

export function useMarkQuestions() {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const names = useNames();
  const ask = useAsk();
  const total = (entries) => format.money(totalsOf(entries).all.cents);
  const confirm = (kind) => [{ label: t('common.confirm'), value: true, kind }];

  const askToMark = ({ entries, status, hasChanged }, body) =>
    ask({
      title: t(`review.markTitle.${status}`, { count: entries.length }),
      hasChanged,
      body,
      choices: confirm('pay'),
    });

  /** A warning or a missed day answers with the sheet to open in place of marking. */
  async function mark(marking) {
    const { entries, status } = marking;
    const answer = await askToMark(marking, (onAnswer) => (
      <MarkFigures {...{ entries, status }} onOpen={onAnswer} />
    ));
    if (typeof answer === 'object') navigation.navigate('Entry', answer);
    return answer === true;
  }

  const markDrafts = (entries) =>
    askToMark({ entries, status: 'paid' }, <MarkFigures entries={entries} status="paid" />);

  function reprice({ entries, people, left, hasChanged }) {
    const rateOf = ({ personId }) => people.find(({ id }) => id === personId).rateCents;
    const rows = [
      ...people.map(({ id, rateCents }) => [names[id], format.rate(rateCents)]),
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

  return { mark, markDrafts, reprice };
}
