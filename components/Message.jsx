// A line that tells the user something, which a screen reader also speaks when it appears.
import { View } from 'react-native';

import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

const KINDS = {
  error: { icon: 'alert-circle', color: palette.error, role: 'alert' },
  warning: { icon: 'warning-outline', color: palette.error, role: 'status' },
  info: { icon: 'information-circle-outline', color: palette.secondary, role: 'status' },
  onDark: { color: palette.onColor, role: 'status' },
};

export function Message({ kind = 'error', text, testID }) {
  useAnnouncement(text, { isNews: true });
  if (!text) return null;
  const { icon, color, role } = KINDS[kind];
  return (
    <View style={[shared.row, shared.shrink]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text kind="small" role={role} color={color} testID={testID}>
        {text}
      </Text>
    </View>
  );
}
