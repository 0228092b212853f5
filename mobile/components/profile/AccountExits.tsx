import type { DeletionBlock } from '@bluehour/core/api/accounts';
import { openURL } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { type Action, Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/contexts/toasts';
import { useDeployment } from '@/hooks/deployment';
import { useAppNavigation, useOpenGuestTab } from '@/hooks/navigation';
import { useDeleteAccount, useSignOut } from '@/hooks/profile';
import { failedWith } from '@/services/api';

export function AccountExits(): ReactNode {
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  const [asking, setAsking] = useState<'sign-out' | 'delete'>();
  const blocks = failedWith(deletion.error, 'deletion_blocked')
    ? (deletion.error.details.blocks as DeletionBlock[])
    : null;

  function close(): void {
    setAsking(undefined);
    deletion.reset();
  }

  return (
    <Row gap={10}>
      <Button
        label="Sign out"
        variant="secondary"
        compact
        fill
        onPress={() => setAsking('sign-out')}
      />
      <Button
        label="Delete account"
        variant="softDanger"
        compact
        fill
        onPress={() => setAsking('delete')}
      />
      {asking === 'sign-out' && (
        <ConfirmDialog
          title="Sign out?"
          body="Your wallet, bookings and orders will be here when you sign in again."
          progress={signOut}
          keep={{ label: 'Stay', onPress: close }}
          confirm={{ label: 'Yes, sign out', onPress: signOut.mutate }}
        />
      )}
      {asking === 'delete' && !blocks && (
        <ConfirmDialog
          title="Delete your account?"
          progress={deletion}
          body="Your profile, photo and favourites are erased, and your upcoming bookings are cancelled. Past orders are kept without your name. This cannot be undone."
          keep={{ label: 'Keep it', onPress: close }}
          confirm={{ label: 'Yes, delete', onPress: deletion.mutate }}
        />
      )}
      {blocks && <DeletionBlocks blocks={blocks} onClose={close} />}
    </Row>
  );
}

function DeletionBlocks({
  blocks,
  onClose,
}: {
  blocks: DeletionBlock[];
  onClose(): void;
}): ReactNode {
  const navigation = useAppNavigation();
  const openTab = useOpenGuestTab();
  const showToast = useToast();
  const supportEmail = useDeployment().data?.supportEmail;

  function emailSupport(): void {
    openURL(
      `mailto:${supportEmail}?subject=${encodeURIComponent('Please withdraw my Bluehour balance')}`,
    ).catch(() =>
      showToast({ tone: 'amber', title: 'No mail app opened', body: `Write to ${supportEmail}.` }),
    );
  }

  const waysOut: Record<DeletionBlock['kind'], { title: string } & Action> = {
    balance: { title: 'Withdraw your balance', label: 'Email support', onPress: emailSupport },
    open_order: {
      title: 'An order is still open',
      label: 'See my orders',
      onPress: () => navigation.navigate('Orders'),
    },
    pending_top_up: {
      title: 'A top-up is pending',
      label: 'Open my wallet',
      onPress: () => openTab('Wallet'),
    },
  };

  return (
    <Sheet title="Before you can delete" onClose={onClose}>
      {blocks.map(({ kind, message }) => {
        const { title, label, onPress } = waysOut[kind];
        const leave = (): void => {
          onClose();
          onPress();
        };
        return (
          <Banner
            key={kind}
            tone="amber"
            title={title}
            body={message}
            actions={[{ label, onPress: leave }]}
          />
        );
      })}
    </Sheet>
  );
}
