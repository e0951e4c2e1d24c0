// A phone keeps every visited page mounted. Those out of sight must do no work.
import './nativeMocks';

import { act } from '@testing-library/react-native';

import { logShifts } from '@/ledger/changes';
import { createMemorySyncStore } from '@/services/sync/memorySyncStore';

import { entry, NOW, person, PRO, TODAY } from '../support/household';
import { shiftFor } from '../support/ledgerFixtures';
import { openApp } from './nativeUser';

const mockRenders = [];

// A Profiler around each page hears of any render within it, the page's own included.
jest.mock('@/components/page/Page', () => {
  const { createElement, Profiler } = require('react');
  const { useRoute } = require('@react-navigation/native');
  const actual = jest.requireActual('@/components/page/Page');
  const onRender = (name) => mockRenders.push(name);
  const Page = (props) =>
    createElement(Profiler, { id: useRoute().name, onRender }, createElement(actual.Page, props));
  return { ...actual, Page };
});

async function pagesRenderedBy(work) {
  mockRenders.length = 0;
  await act(async () => work());
  return [...new Set(mockRenders)];
}

test('only the page in sight renders for a change, a sync or the clock, and the others catch up', async () => {
  const ana = person('Ana');
  let now = NOW;
  const records = [ana, entry(ana, TODAY, '13:00-16:00')];
  const user = await openApp({
    records,
    local: PRO,
    clock: () => now,
    syncStore: createMemorySyncStore(),
  });
  for (const id of ['person-row', 'open-timeline', 'tab-settings', 'tab-entries', 'tab-summaries'])
    await user.tap(id);
  await user.reads('summary-earned', '$75.00');
  const { ledger, sync } = user.stores;

  expect(await pagesRenderedBy(() => ledger.change(logShifts(shiftFor(ana.id))))).toEqual([
    'Summaries',
  ]);
  expect((await pagesRenderedBy(sync.run)).filter((name) => name !== 'Summaries')).toEqual([]);
  now += 60_000;
  expect(await pagesRenderedBy(ledger.advanceClock)).toEqual([]);
  now += 86_400_000;
  expect(await pagesRenderedBy(ledger.advanceClock)).toEqual(['Summaries']);

  await user.tap('tab-people');
  await user.sees('day-total');
  await user.tap('back');
  await user.reads('unpaid-amount', '$100.00');
});
