import './nativeMocks';

import { act, fireEvent } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { ScrollView } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { saveEntry } from '../flows/steps';
import { entry, person, TODAY } from '../support/household';
import { openApp, settle } from './nativeUser';

const ana = person('Ana');

async function openTimeline(worker = ana, ...entries) {
  const user = await openApp({ records: [worker, ...entries] });
  if (worker.archived) await user.tap('show-archived');
  await user.tap('person-row');
  await user.tap('open-timeline');
  fireEvent(await user.find('timeline-scroll'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  return user;
}

async function gesture(id, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(id), events));
  await settle();
}

function drag(fromHour, toHour, ending = State.END) {
  const at = (hour, state) => ({ state, y: hour * 60, absoluteY: hour * 60 - 300 });
  return gesture('hold', [
    at(fromHour, State.BEGAN),
    at(fromHour, State.ACTIVE),
    at(toHour, State.ACTIVE),
    at(toHour, ending),
  ]);
}

test('acceptance 3: timeline entry', async () => {
  const user = await openTimeline();
  await drag(9.05, 10.45);
  expect(selectionAsync).toHaveBeenCalled();
  await user.reads('entry-working', '1 h 30 min × 25.00 = 37.50');
  await user.picked('entry-start', '09:00');
  await saveEntry(user);
  await user.sees('timeline-block', /9:00 AM–10:30 AM\$37\.50Unpaid/);
});

test.each([
  ['upward', 14, 12.25, '1 h 45 min'],
  ['past the bottom', 22, 25, '2 h ×'],
  ['over the whole day', 0, 24, '24 h'],
  ['that never moves', 9, 9, '1 h ×'],
])('a drag %s', async (name, from, to, working) => {
  const user = await openTimeline();
  await drag(from, to);
  await user.sees('entry-working', working);
});

test('a cancelled drag opens nothing', async () => {
  const user = await openTimeline();
  await drag(9, 11, State.CANCELLED);
  await user.counts('timeline-span', 0);
  await user.counts('entry-save', 0);
});

test('a tap offers an hour, on the day that is shown', async () => {
  const user = await openTimeline();
  await user.tap('previous-day');
  await gesture('tap', [{ y: 11.6 * 60 }]);
  await user.picked('entry-date', '2026-06-16');
  await user.picked('entry-end', '12:30');
});

test('an archived person’s day takes no new time, and its blocks still open', async () => {
  const archived = person('Ben', { archived: true });
  const user = await openTimeline(archived, entry(archived, TODAY, '09:00-10:00'));
  expect(getByGestureTestId('hold').config.enabled).toBe(false);
  await user.tap('timeline-block');
  await user.sees('entry-delete');
});

const scrolledTo = () => ScrollView.prototype.scrollTo.mock.lastCall[0].y;

test('the morning after a night opens on its tail, without its amount, and follows a save', async () => {
  const user = await openTimeline(ana, entry(ana, '2026-06-16', '22:00-06:00'));
  await user.reads('timeline-block', 'From last night, until 6:00 AMUnpaid');
  await user.reads('day-total', 'Wednesday · nothing logged');
  expect(scrolledTo()).toBe(0);
  await drag(15, 16.5);
  await saveEntry(user);
  await user.reads('day-total', 'Wednesday · 1 h 30 min · $37.50');
  expect(scrolledTo()).toBe(14 * 60);
});

test('a touch that stops a fling opens nothing', async () => {
  const user = await openTimeline();
  const grid = await user.find('timeline-scroll');
  [100, 130, 150].forEach((y) => fireEvent.scroll(grid, { nativeEvent: { contentOffset: { y } } }));
  await gesture('tap', [{ y: 11.6 * 60 }]);
  await user.counts('entry-save', 0);
  await act(() => new Promise((resolve) => setTimeout(resolve, 150)));
  await gesture('tap', [{ y: 11.6 * 60 }]);
  await user.sees('entry-save');
});
