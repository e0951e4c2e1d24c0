// In the browser, Modal brings the focus trap and the Escape key.
import { Modal } from 'react-native';

export const Layer = ({ label, onClose, children }) => (
  <Modal transparent aria-label={label} onRequestClose={onClose}>
    {children}
  </Modal>
);
