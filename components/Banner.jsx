// A standing message at the top of a page, with buttons for what can be done about it.
import { StyleSheet, View } from 'react-native';

import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';
import { useWords } from '@/hooks/useWords';

import { IconButton } from './Button';
import { Message } from './Message';

export function Banner({ kind = 'info', text, onDismiss, testID, children }) {
  const { t } = useWords();
  return (
    <View testID={testID} style={styles.banner}>
      <View style={styles.body}>
        <Message kind={kind} text={text} />
        {children}
      </View>
      {onDismiss && (
        <IconButton
          label={t('common.dismiss')}
          testID="dismiss-banner"
          icon="close"
          size={20}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 16,
    backgroundColor: palette.field,
  },
  body: { ...shared.fill, gap: 8, padding: 12 },
});
