// The timeline's measures, in points.
import { TARGET_SIZE } from '@/constants/styles';
import { DAY_MINUTES } from '@/ledger/days';

export const POINTS_PER_MINUTE = 1;
export const GRID_HEIGHT = DAY_MINUTES * POINTS_PER_MINUTE;
/** Room above midnight and below the next, for their labels. */
export const GRID_MARGIN = 16;
export const LABELS_WIDTH = 60;
/** Empty grid beside the blocks, so that a drag can start at any hour. */
export const FREE_LANE = TARGET_SIZE;
export const SHORTEST_BLOCK_MINUTES = TARGET_SIZE / POINTS_PER_MINUTE;
