// Says why all people but one take no changes, and leads to Pro.
import { useNavigation } from '@react-navigation/native';

import { useNames } from '@/hooks/useNames';
import { usePeople } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';

import { Banner } from './Banner';
import { Button } from './Button';

export function ReadOnlyBanner() {
  const { t } = useWords();
  const [first] = usePeople();
  const name = useNames()[first?.id];
  const navigation = useNavigation();
  // Another device may have deleted everyone while a sheet was open.
  if (!first) return null;
  return (
    <Banner
      text={t(first.archived ? 'people.readOnlyArchived' : 'people.readOnlyWhy', { name })}
      testID="read-only"
    >
      <Button pill label={t('pro.see')} onPress={() => navigation.navigate('Paywall')} />
    </Banner>
  );
}
