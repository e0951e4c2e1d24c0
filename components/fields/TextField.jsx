// Fields that are typed into.
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { palette } from '@/constants/palette';
import { LARGEST_TEXT, shared } from '@/constants/styles';
import { useWords } from '@/hooks/useWords';

import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Field } from './Field';

const Input = ({ label, style, ...props }) => (
  <TextInput
    aria-label={label}
    placeholderTextColor={palette.faint}
    maxFontSizeMultiplier={LARGEST_TEXT / shared.inputText.fontSize}
    style={[shared.input, shared.inputText, style]}
    {...props}
  />
);

export function TextField({ label, error, isSetAside, style, ...props }) {
  const [isFocused, setFocused] = useState(false);
  return (
    <Field label={label} error={error} isFocused={isFocused} style={style}>
      <Input
        label={label}
        aria-invalid={Boolean(error)}
        style={[
          error && shared.invalid,
          props.multiline && styles.lines,
          isSetAside && styles.aside,
        ]}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...props}
      />
    </Field>
  );
}

export function NoteField({ form, testID }) {
  const { t } = useWords();
  return (
    <TextField
      multiline
      label={t('form.note')}
      testID={testID}
      value={form.values.note}
      error={form.errors.note}
      onChangeText={(note) => form.set({ note })}
    />
  );
}

export function SearchBox({ label, value, onChangeText, testID }) {
  const { t } = useWords();
  return (
    <View style={styles.search}>
      <Input
        {...{ label, value, onChangeText, testID }}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={[styles.searchInput, value !== '' && styles.clearable]}
      />
      <View style={styles.lens}>
        <Icon name="search" color={palette.faint} />
      </View>
      {value !== '' && (
        <IconButton
          label={t('common.clear')}
          icon="close-circle"
          size={20}
          color={palette.faint}
          style={styles.clear}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  aside: { color: palette.faint, textDecorationLine: 'line-through' },
  lines: { minHeight: 64, maxHeight: 160, textAlignVertical: 'top' },
  search: { justifyContent: 'center' },
  searchInput: { paddingLeft: 42 },
  clearable: { paddingRight: 44 },
  lens: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
});
