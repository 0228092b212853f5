import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import type { SheetLayerProps } from './SheetLayer';

/** A browser's modal keeps the keyboard's focus inside the sheet, and closes on Escape. */
export function SheetLayer({
  label,
  covered,
  onRequestClose,
  children,
}: SheetLayerProps): ReactNode {
  return (
    <Modal transparent aria-label={label} inert={covered} onRequestClose={onRequestClose}>
      {/* Takes the first focus, which on a control still off screen would scroll the sheet. */}
      <View tabIndex={-1} style={{ flex: 1, outlineWidth: 0, outlineStyle: 'solid' }}>
        {children}
      </View>
    </Modal>
  );
}
