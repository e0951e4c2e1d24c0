// Touches as a phone delivers them, and sheets that wait for nothing.
import './nativeMocks';

import { act, fireEvent } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';

import { entry, person } from '../support/household';
import { openApp, settle } from './nativeUser';

const ana = person('Ana');
const records = [ana, entry(ana, '2026-06-10', '13:00-16:00')];

const wait = (ms) => act(() => new Promise((resolve) => setTimeout(resolve, ms)));

function touchAt(node, pageX, pageY) {
  const event = { persist() {}, currentTarget: { measure() {} }, nativeEvent: { pageX, pageY } };
  fireEvent(node, 'responderGrant', event);
  fireEvent(node, 'responderRelease', event);
}

afterEach(() => jest.restoreAllMocks());

test('holding a row and lifting the finger ticks it', async () => {
  const user = await openApp({ records });
  await user.tap('person-row');
  await user.longPress('entry-row');
  await user.reads('selected-tally', '1 entry · 3 h');
});

test('a tap closes its own spot for a moment, and no other', async () => {
  const user = await openApp({ records });
  await user.tap('card-log-time');
  const [longer, yesterday, save] = await Promise.all(
    ['entry-longer', 'entry-yesterday', 'entry-save'].map((id) => user.find(id)),
  );
  touchAt(yesterday, 100, 200);
  touchAt(save, 110, 190);
  touchAt(longer, 300, 400);
  touchAt(longer, 300, 400);
  const { left, top, width, height } = StyleSheet.flatten(
    (await user.find('tap-shield')).props.style,
  );
  expect([left + width / 2, top + height / 2]).toEqual([100, 200]);
  await user.counts('tap-shield', 0);
  await user.reads('total-owed', '$75.00');

  touchAt(save, 110, 190);
  await wait(150);
  await user.reads('total-owed', '$162.50');
});

const offsetOfSheet = async (user) => {
  let node = await user.find('sheet-body');
  while (!StyleSheet.flatten(node.props.style)?.borderTopLeftRadius) node = node.parent;
  return StyleSheet.flatten(node.props.style).transform?.[0].translateY ?? 0;
};

test('a sheet is in place while the accessibility module does not answer', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockReturnValue(new Promise(() => {}));
  const user = await openApp({ records });
  await user.tap('card-log-time');
  expect(await offsetOfSheet(user)).toBe(0);
});

test('a sheet slides without the native animation module', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  const timing = jest.spyOn(Animated, 'timing').mockReturnValue({ start() {} });
  const user = await openApp({ records });
  await user.tap('card-log-time');
  await settle();
  expect(timing.mock.lastCall[1]).toMatchObject({ toValue: 0, useNativeDriver: false });
});
