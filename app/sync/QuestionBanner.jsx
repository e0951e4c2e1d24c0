// A banner whose Review button asks what to do about some entries.
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useAction } from '@/hooks/useAction';
import { useAsk } from '@/hooks/useAsk';
import { useWords } from '@/hooks/useWords';
import { daysOf, totalsOf } from '@/ledger/totals';

/** Each of `choices` is `{ label, kind, plan, notice }`. */
export function QuestionBanner({ testID, title, text, entries, choices, onDismiss }) {
  const { t, format } = useWords();
  const ask = useAsk();
  const { run } = useAction();

  function decide() {
    const { all, unpaid } = totalsOf(entries);
    const days = daysOf(entries);
    return ask({
      title,
      figures: days.length > 0 && [
        [format.dayRange(days[0], days.at(-1)), format.tally(all)],
        [t('status.unpaid'), format.money(unpaid.cents)],
      ],
      message: text,
      choices: choices.map(({ label, kind, plan, notice }) => ({
        label,
        kind,
        value: { plan, notice: () => notice },
      })),
    });
  }

  return (
    <Banner {...{ testID, text, onDismiss }}>
      <Button
        pill
        label={t('sync.review')}
        testID={`review-${testID}`}
        onPress={() => run(decide)}
      />
    </Banner>
  );
}
