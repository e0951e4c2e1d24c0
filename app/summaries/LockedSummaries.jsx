// What the free tier sees in place of summaries: an example, and the way to Pro.
import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { palette } from '@/constants/palette';
import { usePlan } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { daysFrom } from '@/ledger/days';
import { amountFor } from '@/ledger/money';
import { totalsOf } from '@/ledger/totals';

import { HoursChart } from './HoursChart';
import { SummaryCard } from './SummaryCard';

const EXAMPLE_MINUTES = [240, 180, 360, 180, 300, 0, 0];
const EXAMPLE = daysFrom('2024-01-01', 7).map((day, index) => ({
  day,
  minutes: EXAMPLE_MINUTES[index],
  amountCents: amountFor(EXAMPLE_MINUTES[index], 2000),
  status: index < 3 ? 'paid' : 'unpaid',
}));

export function LockedSummaries() {
  const navigation = useNavigation();
  const { t } = useWords();
  if (usePlan() === 'unconfirmed')
    return <Banner text={t('pro.status.unconfirmed')} testID="locked-preview" />;
  return (
    <>
      <Banner text={t('summaries.locked')} testID="locked-preview">
        <Button
          icon="lock-closed"
          label={t('summaries.unlock')}
          testID="open-paywall"
          onPress={() => navigation.navigate('Paywall')}
        />
      </Banner>
      <SummaryCard
        title={t('summaries.example')}
        totals={totalsOf(EXAMPLE)}
        color={palette.total}
        testID="example"
      />
      <HoursChart unit="week" bars={EXAMPLE} />
    </>
  );
}
