import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ScrollBody, Toolbar } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { TextField } from '@/components/ui/TextField';
import { useCameraAccess } from '@/hooks/camera-access';
import { useOnline } from '@/hooks/online';
import { OPEN_SETTINGS, WHERE_TO_ALLOW } from '@/services/app-settings';
import { Viewfinder } from './Viewfinder';

interface CodeScannerProps {
  wording: { aim: string; codeName: string; whereToFind: string };
  /** The request that checks a code with the server. */
  check: { isPending: boolean; error: Error | null; reset(): void };
  onScanned(qrText: string): void;
  onTyped(code: string, onAccepted: () => void): void;
  /** Shown in every state, such as the table already scanned. */
  children?: ReactNode;
}

/** Reads a code by camera or by keyboard. Typing is always on offer. */
export function CodeScanner(props: CodeScannerProps): ReactNode {
  const { wording, check, onScanned, children } = props;
  const online = useOnline();
  const focused = useIsFocused();
  const camera = useCameraAccess();
  const [prefersTyping, setPrefersTyping] = useState(false);
  const [cameraFailed, setCameraFailed] = useState(false);

  function switchInput(): void {
    check.reset();
    setPrefersTyping(!prefersTyping);
  }

  if (!online) {
    return (
      <ScrollBody>
        {children}
        <StateMessage
          icon="cloud-offline-outline"
          title="Scanning needs a connection"
          hint="It comes back by itself as soon as you are online."
        />
      </ScrollBody>
    );
  }

  const cameraWorks = camera.access === 'granted' && !cameraFailed;
  if (cameraWorks && !prefersTyping) {
    return (
      <>
        {focused ? (
          <Viewfinder
            hint={wording.aim}
            busy={check.isPending}
            onCode={onScanned}
            onFailed={() => setCameraFailed(true)}
          />
        ) : (
          <Column fill />
        )}
        <Toolbar>
          <FailureBanner error={check.error} />
          {children}
          <Button
            label="Type the code"
            icon="keypad-outline"
            variant="secondary"
            compact
            onPress={switchInput}
          />
        </Toolbar>
      </>
    );
  }

  const askAgain = { label: 'Allow the camera', onPress: camera.ask };
  return (
    <ScrollBody>
      {children}
      <TypedCode {...props} />
      {cameraWorks && (
        <Button
          label="Use the camera"
          icon="camera-outline"
          variant="secondary"
          compact
          onPress={switchInput}
        />
      )}
      {cameraFailed && (
        <Banner
          tone="blue"
          icon="camera"
          title="The camera did not start"
          actions={[{ label: 'Try the camera again', onPress: () => setCameraFailed(false) }]}
        />
      )}
      {(camera.access === 'denied' || camera.access === 'blocked') && (
        <Banner
          tone="blue"
          icon="camera"
          title="Scanning is quicker"
          body={`The camera is off for Bluehour. You can allow it in ${WHERE_TO_ALLOW}.`}
          actions={[camera.access === 'blocked' ? OPEN_SETTINGS : askAgain]}
        />
      )}
    </ScrollBody>
  );
}

function TypedCode({ wording, check, onTyped }: CodeScannerProps): ReactNode {
  const [code, setCode] = useState('');
  const ready = code.trim() !== '';

  function submit(): void {
    if (ready && !check.isPending) onTyped(code, () => setCode(''));
  }

  return (
    <Card gap={16}>
      <Column centered gap={8}>
        <IconCircle name="qr-code" tone="blue" size={64} />
        <AppText variant="detail" centered>
          {wording.whereToFind}
        </AppText>
      </Column>
      <TextField
        label={wording.codeName}
        code
        value={code}
        onChangeText={setCode}
        error={check.error?.message}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        maxLength={200}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button label="Continue" disabled={!ready} busy={check.isPending} onPress={submit} />
    </Card>
  );
}
