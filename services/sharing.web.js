// In the browser, sharing text copies it, and sharing a file is a download.
import { copyText } from './clipboard';

export const shareText = (text) => copyText(text).then(() => 'copied');

let lastUrl;

export async function shareCsv(name, text) {
  URL.revokeObjectURL(lastUrl);
  lastUrl = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href: lastUrl, download: name }).click();
}
