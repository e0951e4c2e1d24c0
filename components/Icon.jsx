// An icon. It only decorates, so screen readers skip it.
import Ionicons from '@expo/vector-icons/Ionicons';

import { palette } from '@/constants/palette';

export const Icon = ({ name, size = 20, color = palette.text }) => (
  <Ionicons aria-hidden name={name} size={size} color={color} />
);
