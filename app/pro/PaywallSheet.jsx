// The Paywall. Its `next` param is the `[screen, params]` that the user was on the way to.
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Message } from '@/components/Message';
import { Sheet } from '@/components/overlay/Sheet';
import { Hint, Text } from '@/components/Text';
import { Welcome } from '@/components/Welcome';
import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';
import { useNotify } from '@/hooks/useNotices';
import { useProducts, usePurchases } from '@/hooks/usePurchases';
import { useStores } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';

const BENEFITS = ['people', 'summaries', 'export'];

function Products({ onBuy }) {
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
  return products.map((product) => (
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
  const notify = useNotify();
  const next = route.params?.next;
  const close = () => navigation.goBack();
  const { message, buy, restore } = usePurchases((outcome) => {
    notify(outcome);
    // The user may have closed the sheet while the store was answering.
    if (!navigation.isFocused()) return;
    if (next) navigation.replace(...next);
    else close();
  });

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
      <Welcome
        title={t('pro.headline')}
        message={t('pro.freeStays')}
        markSize={48}
        style={styles.header}
      />
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={shared.row}>
          <Icon name="checkmark" color={palette.action} />
          <Text>{t(`pro.benefit.${benefit}`)}</Text>
        </View>
      ))}
      {pro.switches() && <Message kind="info" text={t('pro.testStore')} />}
      <Products onBuy={buy} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { gap: 4, padding: 16, borderRadius: 16 } });
