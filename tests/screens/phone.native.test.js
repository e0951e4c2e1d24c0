// What differs on a phone, and what happens when storage fails.
import './nativeMocks';

import { act, fireEvent } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { impactAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { reportCrash } from '@/services/crashReports';

import { confirmPaid, saveEntry, selectAll } from '../flows/steps';
import { entry, person, PRO } from '../support/household';
import { openApp, settle } from './nativeUser';

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

const ana = person('Ana');
const records = [ana, entry(ana, '2026-06-10', '13:00-16:00')];

test('a failed save says so, keeps what was typed, and can be tried again', async () => {
  let isFull = true;
  const user = await openApp({ records, fault: (step) => isFull && step === 'call' && 'fail' });
  await user.tap('card-log-time');
  await user.type('entry-note', 'park');
  await user.tap('entry-save');
  await user.sees('save-error', 'could not be saved');
  await user.holds('entry-note', 'park');
  await user.reads('total-owed', '$75.00');
  expect(impactAsync).not.toHaveBeenCalled();
  isFull = false;
  await saveEntry(user);
  await user.reads('total-owed', '$150.00');
  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('a failed read is never shown as an empty ledger', async () => {
  let isFailing = true;
  const user = await openApp({ records, fault: (step) => isFailing && step === 'list' && 'fail' });
  await user.sees('trouble', 'could not be opened');
  await user.counts('add-person', 0);
  isFailing = false;
  await user.tap('retry');
  await user.reads('total-owed', '$75.00');
});

test('a second tap on Save does nothing, however slow storage is', async () => {
  const user = await openApp({ records });
  await user.tap('card-log-time');
  const { ledger } = user.stores;
  const { change } = ledger;
  let finishWrite;
  const slowWrite = new Promise((resolve) => (finishWrite = resolve));
  ledger.change = (plan) => slowWrite.then(() => change(plan));
  await user.tap('entry-save');
  await user.tap('entry-save');
  await act(async () => finishWrite());
  await user.counts('entry-save', 0);
  await user.reads('total-owed', '$150.00');
});

test('a release build says that purchases are unavailable, and has no switches', async () => {
  jest.replaceProperty(global, '__DEV__', false);
  const user = await openApp({ records, local: PRO });
  await user.tap('tab-settings');
  await user.sees('pro-status', 'Free plan');
  await user.counts('switch-lifetime', 0);
  await user.tap('see-pro');
  await user.sees('store-trouble', 'unavailable');
});

test('a screen that crashes is reported, and shows a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const user = await openApp({ records });
  const error = new Error('broken');
  user.stores.pro.switches = () => {
    throw error;
  };
  await user.tap('tab-settings');
  await user.tap('retry', 'Back to People');
  await user.reads('total-owed', '$75.00');
  expect(reportCrash.mock.lastCall[0]).toBe(error);
});

test('Back closes a dialog, then a sheet, then selection, then the page', async () => {
  const handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((name, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  async function back() {
    await act(async () => [...handlers].some((handler) => handler()));
    await settle();
  }
  const user = await openApp({ records });
  await user.tap('card-mark-paid');
  await user.tap('open-entry');
  await user.type('entry-note', 'park');
  await back();
  await user.sees('confirm', 'Discard');
  await back();
  await user.holds('entry-note', 'park');
  await user.type('entry-note', '');
  await back();
  await user.counts('entry-save', 0);
  await user.sees('mark-paid');
  await back();
  await user.sees('log-time');
  await back();
  await user.sees('card-log-time');
});

test('when the keyboard shrinks a sheet, the field being typed in is scrolled above it', async () => {
  const user = await openApp({ records });
  await user.tap('card-log-time');
  const body = await user.find('sheet-body');
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((parent, report) => report(0, 400, 300, 90));
  fireEvent(await user.find('entry-note'), 'focus');
  fireEvent(body, 'layout', { nativeEvent: { layout: { height: 150 } } });
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 348, animated: false });
});

test('a screen reader hears the total as it changes, and the result', async () => {
  const user = await openApp({ records });
  await user.tap('person-row');
  await selectAll(user);
  await confirmPaid(user);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat().slice(-2)).toEqual([
    '$75.00, 1 entry · 3 h',
    'Marked 1 entry paid: $75.00',
  ]);
});

test('a saved shift is never announced as overlapping itself', async () => {
  const user = await openApp({ records });
  await user.tap('card-log-time');
  await saveEntry(user);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Records are on this device only.',
    'Logged 3 h for Ana: $75.00',
  ]);
});

test('a screen reader is taken into a sheet, and back to its button', async () => {
  const user = await openApp({ records });
  await user.tap('card-log-time');
  await user.tap('close');
  const focused = AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(
    ([{ props }]) => props.testID ?? props.children,
  );
  expect(focused).toEqual(['Log time', 'card-log-time']);
});

test('a long name in a page’s header grows with the text size', async () => {
  const user = await openApp({ records: [person('Maria-Antonia Wolfeschlegelstein')] });
  await user.tap('person-row');
  const { style, maxFontSizeMultiplier } = (await user.find('page-title')).props;
  expect([StyleSheet.flatten(style).fontSize, maxFontSizeMultiplier]).toEqual([16, 2]);
});

test('exports do not pile up', async () => {
  const user = await openApp({ records, local: PRO });
  await user.tap('tab-settings');
  await user.tap('settings-export');
  await user.tap('export-share');
  await user.pick('export-from', '2026-06-01');
  await user.tap('export-share');
  expect(new Directory(Paths.cache, 'exports').list().map(({ name }) => name)).toEqual([
    'hours-2026-06-01-to-2026-12-31.csv',
  ]);
});

test('Manage subscription opens this platform’s store', async () => {
  const user = await openApp();
  await user.tap('tab-settings');
  await user.tap('manage-subscription');
  expect(openURL.mock.lastCall[0]).toContain(
    Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com',
  );
});
