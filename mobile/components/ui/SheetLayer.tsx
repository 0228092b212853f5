import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useId } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

export interface SheetLayerProps {
  label: string;
  /** A dialog lies over it. Only a browser has to be told. */
  covered: boolean;
  onRequestClose(): void;
  children: ReactNode;
}

/** Lifts a sheet above the tabs. Not a native modal, so dialogs and pickers can still open over it. */
export function SheetLayer(props: SheetLayerProps): ReactNode {
  // A tapped notice can open another screen, which the sheet would otherwise cover.
  return useIsFocused() && <FrontLayer {...props} />;
}

function FrontLayer({ onRequestClose, children }: SheetLayerProps): ReactNode {
  // The portal's host sets no keys, so the next sheet would inherit this one's closed position.
  const key = useId();

  // A sheet rises only for its own fields, and would open behind another's keyboard.
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return () => subscription.remove();
  }, [onRequestClose]);

  return (
    <Portal>
      <View
        key={key}
        accessibilityViewIsModal
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
