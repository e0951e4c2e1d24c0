// An icon. It only decorates, so screen readers skip it.
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { palette } from '@/constants/palette';

export const Icon = memo(function Icon({ name, size = 20, color = palette.text }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
});
