// A full page: clear of the status bar, with a title and, below the top of a tab, a way back.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette } from '@/constants/palette';
import { PAGE_PADDING, shared } from '@/constants/styles';
import { useWords } from '@/hooks/useWords';

import { IconButton } from '../Button';
import { Heading } from '../Text';
import { useIsUndrawn } from './useIsUndrawn';

// The header does not scroll, so a long name is set in body size to leave the page its room.
const LONG_TITLE = 24;

export function Page({ title, titleColor, hasBack, action, color = palette.page, children }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  if (useIsUndrawn()) return null;
  return (
    <View
      role="main"
      style={[
        shared.fill,
        { backgroundColor: color, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {title && (
        <View style={[styles.header, hasBack && styles.withBack]}>
          {hasBack && (
            <IconButton
              label={t('common.back')}
              testID="back"
              icon="arrow-back"
              onPress={() => navigation.goBack()}
            />
          )}
          <Heading
            testID="page-title"
            kind={title.length > LONG_TITLE ? 'strong' : 'title'}
            color={titleColor}
            numberOfLines={3}
            style={shared.fill}
          >
            {title}
          </Heading>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}

/** Buttons kept at the foot of a page, in reach of a thumb. */
export const ActionBar = ({ children }) => <View style={styles.bar}>{children}</View>;

const styles = StyleSheet.create({
  header: { ...shared.row, minHeight: 60, paddingVertical: 4, paddingHorizontal: PAGE_PADDING },
  withBack: { gap: 0, paddingLeft: 4 },
  bar: {
    gap: 4,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.page,
  },
});
