// The Paywall. Its `next` param is the `[screen, params]` that the user was on the way to.
import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Message } from '@/components/Message';
import { Sheet } from '@/components/overlay/Sheet';
import { Hint, Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';
import { useApprovalWatch, useProducts, usePurchases } from '@/hooks/usePurchases';
import { useIsPro, usePlan, useStores } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';

const BENEFITS = ['people', 'summaries', 'export'];

function Products({ owned, onBuy }) {
  const { t } = useWords();
  const { products, reload } = useProducts();
  if (products === undefined)
    return <ActivityIndicator aria-label={t('pro.loading')} color={palette.action} />;
  if (products === null) {
    return (
      <>
        <Message testID="store-trouble" text={t('purchase.unreachable')} />
        <Button label={t('common.retry')} testID="retry" onPress={reload} />
      </>
    );
  }
  if (products.length === 0)
    return <Message kind="info" testID="store-trouble" text={t('pro.closed')} />;
  return products
    .filter(({ type }) => type !== owned)
    .map((product) => (
      <View key={product.id} style={shared.lines}>
        <Button
          label={t(`pro.buy.${product.type}`, { price: product.localizedPrice })}
          testID={`buy-${product.type}`}
          onPress={() => onBuy(product)}
        />
        <Hint style={shared.centred}>
          {[
            product.introOffer && t('pro.intro', { offer: product.introOffer }),
            t(`pro.terms.${product.type}`),
          ]
            .filter(Boolean)
            .join(' ')}
        </Hint>
      </View>
    ));
}

export default function PaywallSheet({ navigation, route }) {
  const { t } = useWords();
  const { pro } = useStores();
  const next = route.params?.next;
  const plan = usePlan();
  const [openedWith] = useState(plan);
  const close = () => navigation.goBack();

  function moveOn() {
    // The user may have closed the sheet while the store was answering.
    if (!navigation.isFocused()) return;
    if (next) navigation.replace(...next);
    else close();
  }
  const { message, buy, restore } = usePurchases(moveOn);
  // Pro can also arrive by itself: an approval, a purchase begun earlier, or the network's return.
  useApprovalWatch();
  const hasGained = useIsPro() && plan !== openedWith;
  const onGained = useEffectEvent(moveOn);
  useEffect(() => {
    if (hasGained) onGained();
  }, [hasGained]);

  return (
    <Sheet
      title={t('pro.title')}
      onClose={close}
      footer={
        <>
          <Message testID="purchase-message" {...message} />
          <Button pill kind="link" label={t('pro.restore')} testID="restore" onPress={restore} />
        </>
      }
    >
      <View style={styles.offer}>
        <Text kind="strong" role="heading" aria-level={2}>
          {t('pro.headline')}
        </Text>
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={shared.row}>
            <Icon name="checkmark" size={18} color={palette.header} />
            <Text kind="small">{t(`pro.benefit.${benefit}`)}</Text>
          </View>
        ))}
      </View>
      {plan === 'unconfirmed' ? (
        <Message kind="info" testID="store-trouble" text={t('pro.status.unconfirmed')} />
      ) : (
        <Products owned={plan} onBuy={buy} />
      )}
      <Hint style={shared.centred}>
        {t(plan === 'monthly' ? 'pro.cancelMonthly' : 'pro.freeStays')}
      </Hint>
      {pro.switches() && <Message kind="info" text={t('pro.testStore')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  offer: { gap: 6, padding: 16, borderRadius: 16, backgroundColor: palette.welcome },
});
