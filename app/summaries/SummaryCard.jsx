// Hours, earned, paid and unpaid, for one person or for all.
import { View } from 'react-native';

import { Figures } from '@/components/Figures';
import { Text } from '@/components/Text';
import { shared } from '@/constants/styles';
import { useWords } from '@/hooks/useWords';

export function SummaryCard({ title, totals: { all, paid, unpaid }, color, testID }) {
  const { t, format } = useWords();
  const rows = [
    [t('summaries.hours'), format.length(all.minutes), `${testID}-hours`],
    [t('summaries.earned'), format.money(all.cents), `${testID}-earned`],
    [t('status.paid'), format.money(paid.cents), `${testID}-paid`],
    [t('status.unpaid'), format.money(unpaid.cents), `${testID}-unpaid`],
  ];
  return (
    <View style={[shared.card, shared.lines, { backgroundColor: color }]}>
      <Text kind="strong">{title}</Text>
      <Figures rows={rows} />
    </View>
  );
}
