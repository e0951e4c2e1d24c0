// A form field: its label above, and its error beside it.
import { use, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { shared } from '@/constants/styles';

import { Message } from '../Message';
import { RevealContext } from '../overlay/Sheet';
import { Text } from '../Text';

export function Field({ label, error, style, children }) {
  const reveal = use(RevealContext);
  const view = useRef(null);
  const hasError = Boolean(error);
  useEffect(() => {
    if (hasError) reveal(view.current);
  }, [hasError, reveal]);

  return (
    <View ref={view} collapsable={false} style={[shared.lines, style]}>
      {label && <Text kind="label">{label}</Text>}
      {children}
      <Message testID="field-error" text={error?.message} />
    </View>
  );
}
