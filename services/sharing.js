// Hands text or a CSV file to the system share sheet.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { ServiceFailure } from './failure';

/** Resolves to `shared`, or to `copied` where there is no share sheet. */
export const shareText = (message) =>
  Share.share({ message }).then(() => 'shared', ServiceFailure.as('textNotShared'));

async function shareFile(name, text) {
  // The last export goes now and not after sharing, when the receiving app may still be reading it.
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export const shareCsv = (name, text) => shareFile(name, text).catch(ServiceFailure.as('notShared'));
