import { checkInQrText } from '@bluehour/core/check-in-code';
import { wallClock } from '@bluehour/core/wall-time';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CodeScanner } from '@/components/scanning/CodeScanner';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { useCheckIn } from '@/hooks/staff-reservations';
import { buzzForSuccess } from '@/services/haptics';
import { describeBooking } from '@/utils/wording';

const WORDING = {
  aim: "Point the camera at the code on the guest's phone",
  codeName: 'Check-in code',
  whereToFind: "Type the code under the QR code in the guest's booking.",
};

/** It stays open after each party, for the next one in the line. */
export function CheckInScreen(): ReactNode {
  const checkIn = useCheckIn();
  const party = checkIn.data;
  return (
    <Screen title="Check in" pushed>
      <SafeAreaView edges={['bottom']} style={{ flex: 1 }}>
        <CodeScanner
          wording={WORDING}
          check={checkIn}
          onScanned={(qrText) => checkIn.mutate(qrText, { onSuccess: buzzForSuccess })}
          onTyped={(code, onSuccess) => checkIn.mutate(checkInQrText(code), { onSuccess })}
        >
          {party?.arrivedAt && (
            <Banner
              tone="green"
              title={`${party.guestName} checked in at ${wallClock(party.arrivedAt)}`}
              body={[describeBooking(party), party.note].filter(Boolean).join('\n')}
            />
          )}
        </CodeScanner>
      </SafeAreaView>
    </Screen>
  );
}
