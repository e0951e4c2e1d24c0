// Every colour in the app. Text on each of these grounds keeps a contrast of 4.5:1.

export const palette = {
  page: '#FFFFFF',
  text: '#000000',
  secondary: '#555555',
  faint: '#666666',
  onColor: '#FFFFFF',
  error: '#B71C1C',
  action: '#2E7D32',
  pay: '#1976D2',
  payTint: 'rgba(25, 118, 210, 0.2)',
  total: '#9BE8F0',
  welcome: '#FFDE1A',
  header: '#27592D',
  field: '#F5F5F5',
  border: '#CCCCCC',
  rule: '#E6E6E6',
  backdrop: 'rgba(0, 0, 0, 0.3)',
  unseen: 'rgba(255, 255, 255, 0.01)',
  info: '#E3F2FD',
  notice: '#263238',
  // Green and orange mean status, and nothing else.
  unpaid: '#FFF3E0',
  unpaidText: '#8A4B00',
  paid: '#E8F5E9',
  paidText: '#1B5E20',
};

const PERSON_COLORS = ['#E3F2FD', '#F3E5F5', '#FFEBEE'];

/**
 * Each person's colour, by id. It is taken from the id, so that it is the same on every screen and
 * device, and moves on by one where it would repeat the card above.
 */
export function colorsOf(people) {
  let above;
  const inOrder = [false, true].flatMap((archived) =>
    people.filter((person) => person.archived === archived),
  );
  return Object.fromEntries(
    inOrder.map(({ id }) => {
      const own = parseInt(id.slice(-4), 16) % PERSON_COLORS.length;
      above = own === above ? (own + 1) % PERSON_COLORS.length : own;
      return [id, PERSON_COLORS[above]];
    }),
  );
}
