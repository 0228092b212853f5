import { CameraView } from 'expo-camera';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Spinner } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { GUTTER } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';
import { loadQrDecoder } from '@/services/qr-decoder';

interface ViewfinderProps {
  hint: string;
  busy: boolean;
  onCode(text: string): void;
  onFailed(): void;
}

// The camera reports a code many times a second. It counts again only after being out of sight.
const OUT_OF_SIGHT_MS = 2_500;

const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
].map((place, turns) => ({ ...place, transform: [{ rotate: `${turns * 90}deg` }] }));

export function Viewfinder(props: ViewfinderProps): ReactNode {
  const styles = useStyles();
  const side = Math.min(250, useWindowDimensions().height * 0.3);
  const [decoderReady, setDecoderReady] = useState(false);
  const [torch, setTorch] = useState(false);
  const lastSeen = useRef({ text: '', at: 0 });

  // In a browser the camera keeps the handler from its first render.
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });
  useEffect(
    () =>
      void loadQrDecoder().then(
        () => setDecoderReady(true),
        () => latest.current.onFailed(),
      ),
    [],
  );

  function onScanned({ data: text }: { data: string }): void {
    const stillInSight =
      text === lastSeen.current.text && Date.now() - lastSeen.current.at < OUT_OF_SIGHT_MS;
    if (latest.current.busy && !stillInSight) return;
    lastSeen.current = { text, at: Date.now() };
    if (!stillInSight) latest.current.onCode(text);
  }

  return (
    <Column fill centered gap={20} style={styles.room}>
      {decoderReady && (
        <CameraView
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={onScanned}
          onMountError={props.onFailed}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Column centered style={[styles.window, { width: side, height: side }]}>
        {CORNERS.map((corner, index) => (
          <View key={index} style={[styles.corner, corner]} />
        ))}
        {props.busy && <Spinner large color="glow" />}
      </Column>
      <AppText variant="strong" color="white" centered aria-live="polite" style={styles.hint}>
        {props.busy ? 'Checking the code' : props.hint}
      </AppText>
      <View style={styles.torch}>
        <IconButton
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          ground={torch ? 'primary' : 'scrim'}
          label={torch ? 'Turn the torch off' : 'Turn the torch on'}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  room: { overflow: 'hidden', backgroundColor: colors.black },
  window: { borderRadius: 16, boxShadow: `0 0 0 1000px ${colors.scrim}` },
  corner: {
    position: 'absolute',
    width: 36,
    height: 36,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: 16,
    borderColor: colors.glow,
  },
  hint: { paddingHorizontal: 32 },
  torch: { position: 'absolute', top: GUTTER, right: GUTTER },
}));
