// The browser preview always has the test store.
export { createLocalBilling as createBilling } from './localBilling';
