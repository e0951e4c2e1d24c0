// Measures and styles that many screens share.
import { StyleSheet } from 'react-native';

import { palette } from './palette';

export const TARGET_SIZE = 44;
export const PAGE_PADDING = 16;
export const WIDEST_PAGE = 480;
/** Text grows with the system setting up to twice body size, where a total still fits a line. */
export const LARGEST_TEXT = 32;

export const fonts = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  title: 'Poppins_700Bold',
};

export const shared = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  centred: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
  },
  lines: { gap: 4 },
  stack: { gap: 12 },
  content: { padding: PAGE_PADDING, paddingTop: 4, gap: 12 },
  card: { borderRadius: 16, padding: 16, boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' },
  input: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: 20,
    borderColor: palette.border,
    backgroundColor: palette.field,
  },
  inputText: { fontFamily: fonts.regular, fontSize: 16, color: palette.text },
  chosen: { borderColor: palette.header, backgroundColor: palette.total },
  invalid: { borderColor: palette.error },
  pressed: { opacity: 0.6 },
});
