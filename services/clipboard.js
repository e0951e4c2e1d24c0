// The system's clipboard.
import { setStringAsync } from 'expo-clipboard';

import { ServiceFailure } from './failure';

export async function copyText(text) {
  const isCopied = await setStringAsync(text).catch(ServiceFailure.as('notCopied'));
  if (!isCopied) throw new ServiceFailure('notCopied');
}
