// Runs of taps that many flows share.

export async function addPerson(user, name, rate) {
  await user.tap('add-person');
  await user.type('person-name', name);
  await user.type('person-rate', rate);
  await user.tap('person-save');
  await user.sees('person-row', name);
}

export async function pickTimes(user, start, end) {
  await user.pick('entry-start', start);
  await user.pick('entry-end', end);
}

export async function saveEntry(user) {
  await user.tap('entry-save');
  await user.counts('entry-save', 0);
}

export async function selectAll(user) {
  await user.tap('select-entries');
  await user.tap('select-all');
}

export async function confirmPaid(user) {
  await user.tap('mark-paid');
  await user.tap('confirm');
  await user.counts('mark-paid', 0);
}

/** Restarts the app and opens a person. */
export async function reopen(user, name) {
  await user.restart();
  await user.tap('person-row', name);
}
