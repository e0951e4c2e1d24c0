// Stands in for a person's page when they are deleted while it is open.
import { Page } from '@/components/page/Page';
import { Text } from '@/components/Text';
import { shared } from '@/constants/styles';
import { useWords } from '@/hooks/useWords';

export function PersonGone() {
  const { t } = useWords();
  return (
    <Page hasBack title={t('people.title')}>
      <Text style={shared.content}>{t('refusal.personGone')}</Text>
    </Page>
  );
}
