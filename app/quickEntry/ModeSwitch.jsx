// Whether a shift is given by its times or as a duration.
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/taps/Touchable';
import { Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { TARGET_SIZE } from '@/constants/styles';
import { useWords } from '@/hooks/useWords';

const MODES = ['times', 'duration'];

export function ModeSwitch({ mode, onChange }) {
  const { t } = useWords();
  return (
    <View role="radiogroup" aria-label={t('entry.mode')} style={styles.group}>
      {MODES.map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === mode}
          testID={`entry-by-${name}`}
          style={styles.option}
          onPress={() => onChange(name)}
        >
          <Text
            kind="label"
            color={name === mode ? palette.text : palette.action}
            style={[styles.label, name === mode && styles.chosen]}
          >
            {t(`entry.by.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  option: { minHeight: TARGET_SIZE, justifyContent: 'center' },
  label: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: 14,
    borderColor: palette.page,
    overflow: 'hidden',
  },
  chosen: { borderColor: palette.header, backgroundColor: palette.total },
});
