// Billing on a phone. A real store plugs in here, in place of the closed one.
import { createClosedBilling } from './closedBilling';
import { createLocalBilling } from './localBilling';

export const createBilling = (options) =>
  __DEV__ ? createLocalBilling(options) : createClosedBilling();
