// In the browser, Modal brings the focus trap and the Escape key.
import { use } from 'react';
import { Modal } from 'react-native';

import { UnderDialog } from './UnderDialog';

export const Layer = ({ label, onClose, children }) => (
  <Modal transparent aria-label={label} aria-hidden={use(UnderDialog)} onRequestClose={onClose}>
    {children}
  </Modal>
);
