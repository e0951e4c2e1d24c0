import { entry, PAID, person, PRO, TODAY } from '../support/household';

const [ana, ben] = [person('Ana'), person('Ben')];
const work = [
  entry(ana, '2026-06-15', 180, PAID),
  entry(ana, '2026-06-16', 120),
  entry(ana, TODAY, 60),
];

async function editAna(user) {
  await user.tap('person-row', 'Ana');
  await user.tap('edit-person');
}

export const people = [
  {
    name: 'bad input gets its cause at the field, and stays typed',
    async run(user) {
      await user.tap('add-person');
      await user.type('person-rate', '1,000');
      await user.tap('person-save');
      await user.sees('field-error', 'Enter a name');
      await user.sees('field-error', '1,000 is ambiguous');
      await user.holds('person-rate', '1,000');
      await user.type('person-name', '  <b>Zoë</b> 👩‍🍼 {{amount}} ');
      await user.type('person-rate', '17,50');
      await user.counts('field-error', 0);
      await user.tap('role-tutor');
      await user.tap('person-save');
      await user.sees('person-row', /^<b>Zoë<\/b> 👩‍🍼 {{amount}}.*Tutor · \$17\.50\/h/);
    },
  },
  {
    name: 'namesakes are told apart wherever one is chosen or named',
    local: PRO,
    records: [
      ana,
      person('Ana', { role: 'tutor' }),
      person('Ana', { role: 'tutor', rateCents: 4000 }),
      ...work,
    ],
    async run(user) {
      await user.sees('latest-entry', 'Ana (Nanny)');
      await user.tap('card-log-time');
      await user.choose('Ana (Tutor, $25.00/h)');
      await user.tap('entry-by-duration');
      await user.type('entry-hours', '1');
      await user.tap('entry-save');
      await user.reads('notice', 'Logged 1 h for Ana (Tutor, $25.00/h): $25.00');
    },
  },
  {
    name: 'People says once why others are read-only, and names an archived first person',
    records: [{ ...ana, archived: true }, ben, person('Cleo')],
    async run(user) {
      await user.counts('read-only', 1, 'only Ana, who was added first and is archived');
      await user.counts('card-log-time', 0);
    },
  },
  {
    name: 'People ends with the five latest entries',
    records: [ana, ...work, ...['01', '02', '03'].map((day) => entry(ana, `2026-06-${day}`, 60))],
    async run(user) {
      await user.counts('latest-entry', 5);
      await user.counts('latest-entry', 0, /Mon, Jun 1\$/);
      await user.counts('person-owed', 0);
    },
  },
  {
    name: 'closing a changed form asks first',
    async run(user) {
      await user.tap('add-person');
      await user.type('person-name', 'Ana');
      await user.tap('close');
      await user.tap('cancel');
      await user.holds('person-name', 'Ana');
      await user.tap('close');
      await user.tap('confirm');
      await user.counts('person-name', 0);
      await user.counts('person-row', 0);
    },
  },
  {
    name: 'deleting says what goes too, and can be undone',
    records: [ana, ...work],
    async run(user) {
      await editAna(user);
      await user.tap('person-delete');
      await user.sees('dialog-message', '1 paid entry and 2 unpaid entries. $75.00 is still owed');
      await user.tap('confirm');
      await user.sees('notice', 'Deleted Ana');
      await user.counts('person-row', 0);
      await user.tap('undo');
      await user.reads('total-owed', '$75.00');
    },
  },
  {
    name: 'without Pro, Undo brings back the first of two people',
    records: [ana, ben, ...work],
    async run(user) {
      await editAna(user);
      await user.tap('person-delete');
      await user.tap('confirm');
      await user.tap('undo');
      await user.sees('person-row', /Ana.*\$75\.00/);
    },
  },
  {
    name: 'starting to select leaves the Undo of a deletion',
    records: [ana, ...work],
    async run(user) {
      await user.tap('person-row');
      await user.tap('entry-row', '$50.00');
      await user.tap('entry-delete');
      await user.tap('select-entries');
      await user.tap('undo');
      await user.reads('unpaid-amount', '$75.00');
    },
  },
  {
    name: 'an archived person still counts and can be paid, but takes no new time',
    local: PRO,
    records: [ana, ben, ...work],
    async run(user, expect) {
      await editAna(user);
      await user.tap('person-delete');
      await user.tap('choice-2', 'Archive instead');
      await user.sees('show-archived');
      await user.counts('person-row', 1);
      await user.reads('total-owed', '$75.00');
      expect(await user.everything()).toContain('Includes $75.00 owed to archived people');
      await user.tap('card-log-time');
      await user.sees('entry-save');
      await user.tap('close');
      await user.tap('show-archived');
      await user.counts('card-log-time', 1);
      await user.counts('card-mark-paid', 1);
      await editAna(user);
      await user.tap('person-archive', 'Unarchive');
      await user.counts('card-log-time', 2);
    },
  },
];
