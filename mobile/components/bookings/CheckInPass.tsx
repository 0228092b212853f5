import { checkInQrText } from '@bluehour/core/check-in-code';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { renderSVG } from 'uqr';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { RADIUS } from '@/constants/layout';

/** Drawn on the device, since a doorway often has no signal. */
export function CheckInPass({ code }: { code: string }): ReactNode {
  const svg = renderSVG(checkInQrText(code), { border: 4, ecc: 'M', pixelSize: 21 });
  return (
    <Column centered gap={4}>
      <Image
        source={`data:image/svg+xml;base64,${btoa(svg)}`}
        accessibilityLabel="Check-in QR code"
        style={styles.qr}
      />
      <AppText variant="title" selectable style={styles.code}>
        {code.slice(0, 5)} {code.slice(5)}
      </AppText>
      <AppText variant="detail" centered>
        Show this at the door. It works offline.
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  qr: { width: 203, height: 203, marginBottom: 4, borderRadius: RADIUS.medium },
  code: { letterSpacing: 2 },
});
