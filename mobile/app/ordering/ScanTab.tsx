import { typedCodeToQrText } from '@bluehour/core/table-code';
import type { ReactNode } from 'react';
import { CodeScanner } from '@/components/scanning/CodeScanner';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Thumbnail } from '@/components/ui/Picture';
import { Screen } from '@/components/ui/Screen';
import { useCurrentVisit } from '@/hooks/cart';
import { useTakeSeat } from '@/hooks/menus';
import { useAppNavigation } from '@/hooks/navigation';

const WORDING = {
  aim: 'Point the camera at the code on your table',
  codeName: 'Table code',
  whereToFind: 'Type the code printed under the QR code on your table.',
};

export function ScanTab(): ReactNode {
  const navigation = useAppNavigation();
  const takeSeat = useTakeSeat();
  const visit = useCurrentVisit();

  function openTable(qrText: string, onAccepted?: () => void): void {
    takeSeat.mutate(qrText, {
      onSuccess({ venue }) {
        onAccepted?.();
        navigation.navigate('Menu', { venueId: venue.id });
      },
    });
  }

  return (
    <Screen title="Scan" subtitle="Open the menu at your table">
      <CodeScanner
        wording={WORDING}
        check={takeSeat}
        onScanned={openTable}
        onTyped={(code, onAccepted) => openTable(typedCodeToQrText(code), onAccepted)}
      >
        {visit && (
          <Card
            style={{ padding: 10 }}
            onPress={() => navigation.navigate('Menu', { venueId: visit.venue.id })}
          >
            <Row gap={12}>
              <Thumbnail imageKey={visit.venue.coverKey} size={44} />
              <Column fill>
                <AppText variant="strong">Back to the menu at {visit.table.label}</AppText>
                <AppText variant="detail" numberOfLines={1}>
                  {visit.venue.name}
                </AppText>
              </Column>
              <Icon name="chevron-forward" />
            </Row>
          </Card>
        )}
      </CodeScanner>
    </Screen>
  );
}
