// The bottom sheet that holds every form and dialog. Its body scrolls; its footer stays in view,
// above the keyboard.
import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette } from '@/constants/palette';
import { shared, TARGET_SIZE, WIDEST_PAGE } from '@/constants/styles';
import { useWords } from '@/hooks/useWords';

import { IconButton } from '../Button';
import { claimTap } from '../taps/lastTap';
import { Heading } from '../Text';
import { Layer } from './Layer';
import { useSheetFocus } from './sheetFocus';
import { SlideUp } from './SlideUp';
import { RevealContext, useReveal } from './useReveal';

const PADDING = 24;

/** A `tall` sheet keeps its height, so that its controls stay put while its content changes. */
export function Sheet({ title, onClose, tall, summary, footer, children }) {
  const { t } = useWords();
  const insets = useSafeAreaInsets();
  const heading = useSheetFocus();
  const { scroller, body, field, onScroll, onLayout } = useReveal();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Layer label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, which the sheet has already made room for.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.backdrop}
      >
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) => claimTap(nativeEvent) && onClose()}
          style={{ flexGrow: tall ? 0 : 1, height: insets.top + 12 }}
        />
        <SlideUp style={[styles.sheet, tall && shared.fill, { paddingBottom: insets.bottom + 12 }]}>
          <View style={styles.header}>
            <Heading ref={heading} color={palette.action} style={[shared.fill, shared.centred]}>
              {title}
            </Heading>
            <IconButton label={t('common.close')} testID="close" icon="close" onPress={onClose} />
          </View>
          <ScrollView
            ref={scroller}
            testID="sheet-body"
            onScroll={onScroll}
            scrollEventThrottle={16}
            onLayout={onLayout}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={!tall && styles.fitted}
          >
            <View ref={body} collapsable={false} style={styles.body}>
              <RevealContext value={field}>{children}</RevealContext>
            </View>
          </ScrollView>
          {summary && (
            <ScrollView
              tabIndex={0}
              style={styles.summary}
              contentContainerStyle={styles.summaryContent}
            >
              {summary}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </SlideUp>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: palette.backdrop },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: WIDEST_PAGE,
    alignSelf: 'center',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: palette.page,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: 8, paddingLeft: TARGET_SIZE + 8 },
  fitted: { flexGrow: 0 },
  body: { gap: 12, paddingHorizontal: PADDING, paddingBottom: 12 },
  summary: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '35%',
    borderTopWidth: 1,
    borderColor: palette.rule,
  },
  summaryContent: { gap: 6, paddingHorizontal: PADDING, paddingTop: 8 },
  footer: { gap: 8, paddingHorizontal: PADDING, paddingTop: 8 },
});
