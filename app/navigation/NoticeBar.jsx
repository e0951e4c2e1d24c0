// Says what just happened, with Undo. It takes its own room above the tabs and so covers nothing.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { Message } from '@/components/Message';
import { palette } from '@/constants/palette';
import { PAGE_PADDING, shared } from '@/constants/styles';
import { useWords } from '@/hooks/useWords';

const SHOWN_MS = 12_000;

export function NoticeBar({ notice, onDismiss }) {
  const { t } = useWords();
  useEffect(() => {
    const timer = setTimeout(onDismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [onDismiss]);

  return (
    <View role="region" aria-label={t('notice.label')} style={styles.bar}>
      <View style={styles.text}>
        <Message kind="onDark" testID="notice" text={notice.text} />
      </View>
      {notice.undo && (
        <Button pill kind="onDark" label={t('notice.undo')} testID="undo" onPress={notice.undo} />
      )}
      <IconButton
        label={t('common.dismiss')}
        testID="dismiss-notice"
        icon="close"
        size={20}
        color={palette.onColor}
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: PAGE_PADDING,
    backgroundColor: palette.notice,
  },
  text: { ...shared.fill, paddingVertical: 6, paddingRight: 8 },
});
