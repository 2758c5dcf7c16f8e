import { useEffect } from 'react';
import { Keyboard, Modal } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { DialogLayerProps } from './DialogLayer';

/** iOS never shows a modal that is asked for before the last one has gone, so a topmost dialog isn't one. */
export function DialogLayer({ topmost, ...modal }: DialogLayerProps) {
  useEffect(() => {
    if (topmost) Keyboard.dismiss();
  }, [topmost]);
  if (topmost) return <FullWindowOverlay>{modal.children}</FullWindowOverlay>;
  return (
    <Modal transparent supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']} {...modal} />
  );
}
