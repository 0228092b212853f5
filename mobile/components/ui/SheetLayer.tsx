import { Portal } from '@gorhom/portal';
import { type ReactNode, useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

export interface SheetLayerProps {
  label: string;
  onRequestClose(): void;
  children: ReactNode;
}

/** Lifts a sheet above the tabs. Not a native modal, so dialogs and pickers can still open over it. */
export function SheetLayer({ onRequestClose, children }: SheetLayerProps): ReactNode {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return () => subscription.remove();
  }, [onRequestClose]);

  return (
    <Portal>
      <View aria-modal onAccessibilityEscape={onRequestClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
