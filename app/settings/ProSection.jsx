// Pro's part of Settings: its status, export, restore and the subscription page.
import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { Message } from '@/components/Message';
import { Hint } from '@/components/Text';
import { useNotify } from '@/hooks/useNotices';
import { usePurchases } from '@/hooks/usePurchases';
import { useIsPro, usePlan, useToday } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { periodAround } from '@/ledger/days';
import { openSubscriptionPage } from '@/services/billing/subscriptionPage';

import { Section } from './Section';

const OFFERS = { free: 'pro.see', expired: 'pro.see', monthly: 'pro.toLifetime' };

export function ProSection() {
  const navigation = useNavigation();
  const { t } = useWords();
  const isPro = useIsPro();
  const today = useToday();
  const plan = usePlan();
  const notify = useNotify();
  const { message, restore } = usePurchases();

  function openExport() {
    const next = ['Export', periodAround(today, 'year')];
    if (isPro) navigation.navigate(...next);
    else navigation.navigate('Paywall', { next });
  }

  return (
    <Section title={t('pro.title')}>
      <Hint testID="pro-status">{t(`pro.status.${plan}`)}</Hint>
      {plan in OFFERS && (
        <Button
          pill
          label={t(OFFERS[plan])}
          testID="see-pro"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <Button
        pill
        kind="option"
        label={t('export.title')}
        testID="settings-export"
        onPress={openExport}
      />
      <Button
        pill
        kind="option"
        label={t('pro.restore')}
        testID="restore-purchases"
        onPress={restore}
      />
      <Message testID="purchase-message" {...message} />
      <Button
        pill
        kind="option"
        label={t('pro.manage')}
        testID="manage-subscription"
        onPress={() => openSubscriptionPage().catch(() => notify(t('pro.manageFailed')))}
      />
    </Section>
  );
}
