// The Summaries tab: a week, month or year of hours and pay.
import { useMemo, useState } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/Chip';
import { DownloadBanner } from '@/components/DownloadBanner';
import { Page } from '@/components/page/Page';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { colorsOf, palette } from '@/constants/palette';
import { shared } from '@/constants/styles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsWithheld } from '@/hooks/useBalances';
import { useNames } from '@/hooks/useNames';
import { useBook, useIsPro, useToday, useWeekStart } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { addDays, EARLIEST_DAY, lastLoggableDay, periodAround } from '@/ledger/days';
import { summarise } from '@/ledger/summary';

import { HoursChart } from './HoursChart';
import { LockedSummaries } from './LockedSummaries';
import { SummaryCard } from './SummaryCard';

const UNITS = ['week', 'month', 'year'];

function Summary({ unit, from, to, onUnit, onDay }) {
  const { t, format } = useWords();
  const book = useBook();
  const today = useToday();
  const weekStart = useWeekStart();
  const { totals, people, bars } = useMemo(
    () => summarise(book, unit, { from, to }),
    [book, unit, from, to],
  );
  const names = useNames();
  const colors = colorsOf(book.people);
  const title =
    unit === 'week'
      ? format.dayRange(from, to)
      : format.dayAs(unit === 'month' ? 'monthWithYear' : 'year', from);
  useAnnouncement(title);

  // Back at the present period, the page follows today again, so that Week is this week.
  function step(count) {
    const next = periodAround(addDays(count < 0 ? from : to, count), unit, weekStart);
    onDay(next.from <= today && today <= next.to ? null : [next.from, EARLIEST_DAY].sort().at(-1));
  }

  return (
    <>
      <ChipGroup
        label={t('summaries.period')}
        options={UNITS.map((value) => ({
          value,
          label: t(`summaries.unit.${value}`),
          testID: `period-${value}`,
        }))}
        value={unit}
        onChange={onUnit}
      />
      <Stepper
        unit={unit}
        isFirst={from <= EARLIEST_DAY}
        isLast={to >= lastLoggableDay(today)}
        onStep={step}
      >
        <Text kind="strong" role="status" testID="period-title" style={shared.centred}>
          {title}
        </Text>
      </Stepper>
      <SummaryCard
        title={t('summaries.total')}
        totals={totals}
        color={palette.total}
        testID="summary"
      />
      {people.map(({ person, totals }) => (
        <SummaryCard
          key={person.id}
          title={names[person.id]}
          totals={totals}
          color={colors[person.id]}
          testID="summary-person"
        />
      ))}
      <HoursChart unit={unit} bars={bars} />
    </>
  );
}

export default function SummariesScreen({ navigation }) {
  const { t } = useWords();
  const isPro = useIsPro();
  const today = useToday();
  const isWithheld = useIsWithheld();
  const [unit, setUnit] = useState('month');
  const [day, setDay] = useState(null);
  const period = periodAround(day ?? today, unit, useWeekStart());

  return (
    <Page
      title={t('summaries.title')}
      action={
        isPro && (
          <Button
            pill
            kind="link"
            icon="share-outline"
            label={t('export.open')}
            testID="open-export"
            onPress={() => navigation.navigate('Export', period)}
          />
        )
      }
    >
      <ScrollView contentContainerStyle={shared.content}>
        {isPro ? (
          <>
            <DownloadBanner />
            {!isWithheld && <Summary unit={unit} {...period} onUnit={setUnit} onDay={setDay} />}
          </>
        ) : (
          <LockedSummaries />
        )}
      </ScrollView>
    </Page>
  );
}
