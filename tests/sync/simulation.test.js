// SYNC_SEEDS sets how many histories run, and SYNC_FIRST_SEED where they start.
import { simulate } from './simulation/world';

const SEEDS = Number(process.env.SYNC_SEEDS ?? 50);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);

jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

const counts = {};
const count = (what) => Boolean((counts[what] = (counts[what] ?? 0) + 1));

afterAll(() => {
  if (process.env.SYNC_SEEDS) console.info(counts);
});

test.each(Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index))(
  'phones end equal, lose nothing and bring nothing back: seed %i',
  (seed) => expect(simulate(seed, count)).resolves.toBeUndefined(),
);
