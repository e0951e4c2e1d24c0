// Picks the currency from a search box over a list.
import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { SearchBox } from '@/components/fields/TextField';
import { Message } from '@/components/Message';
import { Sheet } from '@/components/overlay/Sheet';
import { Hint } from '@/components/Text';
import { shared } from '@/constants/styles';
import { useAction } from '@/hooks/useAction';
import { useCurrency } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { chooseSetting } from '@/ledger/changes';
import { findCurrencies } from '@/locales/currencies';

export default function CurrencySheet({ navigation }) {
  const { t } = useWords();
  const current = useCurrency();
  const [query, setQuery] = useState('');
  const { run, failure } = useAction({ isSheet: true });
  const choose = (code) =>
    run(() => ({
      plan: chooseSetting('currency', code),
      notice: () => t('notice.currency', { code }),
      isFinal: true,
    }));
  const found = findCurrencies(query, current);

  return (
    <Sheet tall title={t('settings.currency')} onClose={() => navigation.goBack()}>
      <Hint>{t('settings.notConverted')}</Hint>
      <SearchBox
        label={t('settings.searchCurrency')}
        testID="currency-search"
        value={query}
        onChangeText={setQuery}
      />
      <Message testID="save-error" text={failure} />
      {found.length === 0 && <Hint>{t('settings.noCurrency')}</Hint>}
      <View role="radiogroup" aria-label={t('settings.currency')} style={shared.lines}>
        {found.map(({ code, label }) => (
          <Chip
            key={code}
            label={label}
            testID={`currency-${code}`}
            chosen={code === current}
            style={{ justifyContent: 'flex-start' }}
            onPress={() => choose(code)}
          />
        ))}
      </View>
    </Sheet>
  );
}
