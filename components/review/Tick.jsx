// The box that shows whether a row is ticked.
import { palette } from '@/constants/palette';

import { Icon } from '../Icon';

export const Tick = ({ isTicked, isLocked }) => (
  <Icon
    name={isLocked ? 'lock-closed-outline' : isTicked ? 'checkbox' : 'square-outline'}
    size={24}
    color={isTicked ? palette.pay : palette.faint}
  />
);
