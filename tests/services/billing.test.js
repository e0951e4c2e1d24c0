import { createClosedBilling } from '@/services/billing/closedBilling';
import { createLocalBilling } from '@/services/billing/localBilling';

import { describeBilling } from './billingContract';

describeBilling('the test store', () => createLocalBilling({ clock: Date.now }));
describeBilling('the closed store', createClosedBilling);
