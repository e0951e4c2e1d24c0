// In the browser, sharing a file is a download.

let lastUrl;

export async function shareCsv(name, text) {
  URL.revokeObjectURL(lastUrl);
  lastUrl = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href: lastUrl, download: name }).click();
}
