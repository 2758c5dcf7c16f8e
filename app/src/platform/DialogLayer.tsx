import { Modal, type ModalProps } from 'react-native';

export interface DialogLayerProps extends Pick<ModalProps, 'aria-label' | 'onRequestClose' | 'children'> {
  /** It may open while another dialog is open or closing. */
  topmost?: boolean;
}

export function DialogLayer({ topmost, ...modal }: DialogLayerProps) {
  return <Modal transparent statusBarTranslucent navigationBarTranslucent {...modal} />;
}
