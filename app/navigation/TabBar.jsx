// The foot of the app: the latest notice, and the four tabs.
import { StatusBar } from 'expo-status-bar';
import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/taps/Touchable';
import { palette } from '@/constants/palette';
import { useDismissNotice } from '@/hooks/useNotices';
import { useStores } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';

import { NoticeBar } from './NoticeBar';

const TABS = {
  PeopleTab: { id: 'people', icon: 'people' },
  Entries: { id: 'entries', icon: 'list' },
  Summaries: { id: 'summaries', icon: 'bar-chart' },
  Settings: { id: 'settings', icon: 'settings' },
};

const Tab = memo(function Tab({ route, isCurrent, navigation }) {
  const { t } = useWords();
  const { id, icon } = TABS[route.name];
  const color = isCurrent ? palette.pay : palette.faint;
  function press() {
    // A stack listens for this, and returns to its top when its tab is pressed again.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isCurrent) navigation.navigate(route.name);
  }
  return (
    <Touchable
      // VoiceOver has no tab role, and would not say that this can be pressed.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={isCurrent}
      testID={`tab-${id}`}
      style={styles.tab}
      onPress={press}
    >
      <Icon name={isCurrent ? icon : `${icon}-outline`} size={24} color={color} />
      <Text kind="caption" color={color} maxFontSizeMultiplier={1}>
        {t(`${id}.title`)}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }) {
  const notice = useStore(useStores().notice);
  const dismiss = useDismissNotice();
  return (
    <View>
      {state.routes[state.index].name === 'Settings' && <StatusBar style="light" />}
      {notice && <NoticeBar key={notice.key} notice={notice} onDismiss={dismiss} />}
      <View role="navigation">
        <View role="tablist" style={[styles.tabs, { paddingBottom: insets.bottom }]}>
          {state.routes.map((route, index) => (
            <Tab
              key={route.key}
              route={route}
              isCurrent={index === state.index}
              navigation={navigation}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.page,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 56 },
});
