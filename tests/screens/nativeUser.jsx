// Uses the whole app under Jest's iOS or Android preset, with the calls of `tests/browser/browserUser`.
import './nativeMocks';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { randomUUID } from 'node:crypto';
import { AccessibilityInfo, AppState, Platform, Share } from 'react-native';

import { App } from '@/app/App';
import { loadFonts } from '@/app/root/fonts';
import { createBilling } from '@/services/billing';
import { reportCrash } from '@/services/crashReports';
import { isOnline } from '@/services/network';
import { deviceRegion, deviceTimeZone } from '@/services/region';
import { createJournal } from '@/services/storage/journal';
import { createStores } from '@/store/createStores';

import { diskWith, emptyDisk, launchStorage, storedPairs } from '../support/fakeAsyncStorage';
import { NOW } from '../support/household';

const PATIENCE = {
  timeout: Number(process.env.PATIENCE_MS ?? 20_000),
  interval: 10,
  onTimeout: (error) => error,
};
const EVEN_HIDDEN = { includeHiddenElements: true };

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const hasText = (node, text = '') =>
  typeof text === 'string' ? textOf(node).includes(text) : text.test(textOf(node));

/** Under a sheet a page is still in sight, but not under another page or tab. */
function isInSight(node) {
  if (!node) return true;
  const isCoveredPage =
    node.props['aria-hidden'] &&
    /Screen/.test(node.type) &&
    node.findAllByProps({ role: 'tablist' }).length === 0;
  return !isCoveredPage && isInSight(node.parent);
}

/** Strings drawn outside Text, through any depth of components. A browser shows them; a phone does not. */
function bareStrings(node, host) {
  if (typeof node === 'string') return /Text|TSpan/.test(host) ? [] : [node];
  return node.children.flatMap((child) =>
    bareStrings(child, typeof node.type === 'string' ? node.type : host),
  );
}

// A slide's frames would be drawn outside `act`.
beforeEach(() => AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true));

export const settle = () => act(() => new Promise((resolve) => setTimeout(resolve)));

/** `fault` is `launchStorage`'s, and `harm(disk)` damages what is stored. The other options replace the device's services. */
export async function openApp({ records = [], local, now = NOW, fault, harm, ...services } = {}) {
  const disk =
    records.length > 0 || local ? diskWith(await storedPairs(records, local)) : emptyDisk();
  harm?.(disk);
  let view;

  async function launch() {
    view?.unmount();
    const storage = launchStorage(disk, { platform: Platform.OS, fault });
    user.stores = createStores({
      createJournal: () => createJournal({ ...storage, defer() {} }),
      syncStore: null,
      createBilling,
      clock: () => now,
      timeZone: deviceTimeZone,
      isOnline,
      reportCrash,
      newId: randomUUID,
      region: deviceRegion(),
      ...services,
    });
    await loadFonts();
    view = render(<App stores={user.stores} />);
    await act(user.stores.ledger.open);
    await settle();
  }

  const inSight = (id, text) =>
    view.queryAllByTestId(id, EVEN_HIDDEN).filter((node) => isInSight(node) && hasText(node, text));
  const last = (nodes, what) => {
    if (nodes.length === 0)
      throw new Error(`Nothing shows ${what}. On screen:\n${textOf(view.root)}`);
    return nodes.at(-1);
  };
  const until = (check) => waitFor(check, PATIENCE);
  const find = (id, text) => until(() => last(inSight(id, text), `${id} ${text ?? ''}`));
  // Unlike `find`, this passes over whatever a sheet or dialog covers.
  const reach = (id, text) =>
    until(() =>
      last(
        view.queryAllByTestId(id).filter((node) => hasText(node, text)),
        `${id} ${text ?? ''}`,
      ),
    );

  /** `send` is a call of `userEvent`, which touches the screen and leaves the rest to Pressability. */
  async function touch(node, send = userEvent.press) {
    await send(await node);
    await settle();
    expect(bareStrings(view.root)).toEqual([]);
  }

  async function withPicker(id, use, close) {
    await touch(reach(id));
    const isIos = Platform.OS === 'ios';
    const options = isIos
      ? (await find('ios-picker')).props
      : DateTimePickerAndroid.open.mock.lastCall[0];
    await act(async () => use(options));
    if (isIos) await touch(reach(close));
  }

  const user = {
    taps: 0,
    find,
    async tap(id, text) {
      user.taps += 1;
      await touch(reach(id, text));
    },
    choose: (name) => touch(view.getAllByRole('radio', { name }).at(-1)),
    longPress: (id, text) =>
      touch(reach(id, text), (node) => userEvent.longPress(node, { duration: 700 })),
    type: (id, value) => touch(reach(id), (node) => fireEvent.changeText(node, value)),
    pick: (id, value) =>
      withPicker(
        id,
        ({ mode, timeZoneName, onValueChange }) => {
          expect(timeZoneName).toBe('UTC');
          onValueChange({}, new Date(mode === 'date' ? `${value}T12:00Z` : `2020-01-15T${value}Z`));
        },
        'confirm',
      ),
    picked: (id, expected) =>
      withPicker(
        id,
        ({ value, timeZoneName }) =>
          expect(value.toLocaleString('sv-SE', { timeZone: timeZoneName })).toContain(expected),
        'cancel',
      ),
    holds: async (id, value) => expect((await find(id)).props.value).toBe(value),
    sees: find,
    reads: (id, text) =>
      until(() =>
        expect(textOf(last(inSight(id), id))).toEqual(
          typeof text === 'string' ? text : expect.stringMatching(text),
        ),
      ),
    isTicked: async (id, text, state) =>
      expect((await find(id, text)).props.accessibilityState.checked).toBe(state),
    isDisabled: async (id) => expect((await find(id)).props.accessibilityState.disabled).toBe(true),
    counts: (id, count, text) => until(() => expect(inSight(id, text).length).toBe(count)),
    async everything() {
      const labels = view.root
        .findAll((node) => typeof node.type === 'string')
        .map(({ props }) => {
          return [props.accessibilityLabel, props['aria-label'], props.accessibilityValue?.text]
            .filter(Boolean)
            .join('\n');
        });
      return [textOf(view.root), ...labels].join('\n');
    },
    async shared(action) {
      shareAsync.mockClear();
      await action();
      return Buffer.from(await new File(shareAsync.mock.lastCall[0]).bytes()).toString('utf8');
    },
    async copied(action) {
      setStringAsync.mockClear();
      await action();
      return setStringAsync.mock.lastCall[0];
    },
    async sharedText(action) {
      const share = jest.spyOn(Share, 'share').mockResolvedValue({});
      await action();
      return share.mock.lastCall[0].message;
    },
    async comeBackAt(moment) {
      now = moment;
      await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));
      await settle();
    },
    restart: launch,
  };
  await launch();
  return user;
}
