// The Settings tab: a green header over a white panel.
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/Chip';
import { Page } from '@/components/page/Page';
import { Hint } from '@/components/Text';
import { palette } from '@/constants/palette';
import { useAction } from '@/hooks/useAction';
import { useCurrency, useWeekStart } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { chooseSetting } from '@/ledger/changes';
import { WEEK_STARTS } from '@/ledger/records';

import { ProSection } from './ProSection';
import { Section } from './Section';
import { SyncSection } from './SyncSection';
import { TestStoreSection } from './TestStoreSection';

export default function SettingsScreen({ navigation }) {
  const { t } = useWords();
  const { run } = useAction();
  const currency = useCurrency();
  const weekStart = useWeekStart();

  return (
    <Page title={t('settings.title')} titleColor={palette.onColor} color={palette.header}>
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <ProSection />
        <Section title={t('settings.currency')}>
          <Button
            pill
            kind="option"
            label={t('settings.changeCurrency', { currency })}
            testID="open-currency"
            onPress={() => navigation.navigate('Currency')}
          />
        </Section>
        <Section title={t('settings.weekStart')}>
          <ChipGroup
            label={t('settings.weekStart')}
            options={WEEK_STARTS.map((day) => ({
              value: day,
              label: t(`settings.${day}`),
              testID: `week-${day}`,
            }))}
            value={weekStart}
            onChange={(day) => run(() => ({ plan: chooseSetting('weekStart', day) }))}
          />
        </Section>
        <SyncSection />
        <Section title={t('settings.limitsTitle')}>
          <Hint>{t('settings.limits')}</Hint>
        </Section>
        <TestStoreSection />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginTop: 12,
    borderTopLeftRadius: 30,
    borderTopRightRadius: 30,
    backgroundColor: palette.page,
  },
  content: { gap: 24, padding: 24 },
});
