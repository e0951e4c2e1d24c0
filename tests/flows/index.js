// A flow is `{ name, records, local, now, run(user, expect) }`. Each runs in Chromium and under both
// native presets.
import { acceptance } from './acceptance';
import { checking } from './checking';
import { logging } from './logging';
import { paying } from './paying';
import { people } from './people';
import { pro } from './pro';
import { severalDays } from './severalDays';

export const FLOWS = { acceptance, people, logging, severalDays, paying, checking, pro };
