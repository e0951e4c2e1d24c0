// Entries whose paid mark or corrected amount lost to a later change from another device.
import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import { useRemember } from '@/hooks/useAction';
import { useNames } from '@/hooks/useNames';
import { useBook } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { entryIn } from '@/ledger/book';

const MOST_LISTED = 10;

/** `items` are `{ entry, detail }`. `listName` is their list in `local`, and names their text. */
function EntriesBanner({ listName, items, testID }) {
  const { t, format } = useWords();
  const book = useBook();
  const names = useNames();
  const remember = useRemember();
  if (items.length === 0) return null;
  // A purged entry has neither a person nor a day any more.
  const line = ({ entry: { personId, date }, detail }) =>
    [names[personId] ?? book.records.get(personId)?.name, date && format.day(date), detail]
      .filter(Boolean)
      .join(' · ');
  return (
    <Banner
      kind="warning"
      testID={testID}
      text={t(`sync.${listName}`, { count: items.length })}
      onDismiss={() => remember({ [listName]: [] })}
    >
      {items.slice(0, MOST_LISTED).map((item) => (
        <Text key={item.entry.id} kind="small">
          {line(item)}
        </Text>
      ))}
      {items.length > MOST_LISTED && (
        <Text kind="small">{t('sync.more', { count: items.length - MOST_LISTED })}</Text>
      )}
    </Banner>
  );
}

export function UnpaidAgainBanner({ ids }) {
  const { format } = useWords();
  const book = useBook();
  const items = ids
    .map((id) => entryIn(book, id))
    .filter((entry) => entry?.status === 'unpaid')
    .map((entry) => ({ entry, detail: format.money(entry.amountCents) }));
  return <EntriesBanner listName="unpaidBySync" items={items} testID="unpaid-again" />;
}

export function ReplacedBanner({ losses }) {
  const { t, format } = useWords();
  const { records } = useBook();
  const items = losses.flatMap(({ id, amountCents }) => {
    const entry = records.get(id);
    if (!entry || (!entry.deleted && entry.amountCents === amountCents)) return [];
    const amounts = {
      was: format.money(amountCents),
      now: !entry.deleted && format.money(entry.amountCents),
    };
    return [
      { entry, detail: t(`sync.replaced.${entry.deleted ? 'deleted' : entry.status}`, amounts) },
    ];
  });
  return <EntriesBanner listName="replacedBySync" items={items} testID="replaced" />;
}
