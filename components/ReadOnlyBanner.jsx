// Says why a person takes no changes, and leads to Pro.
import { useNavigation } from '@react-navigation/native';

import { useWords } from '@/hooks/useWords';

import { Banner } from './Banner';
import { Button } from './Button';

export function ReadOnlyBanner() {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Banner text={t('refusal.readOnly')} testID="read-only">
      <Button pill label={t('pro.see')} onPress={() => navigation.navigate('Paywall')} />
    </Banner>
  );
}
