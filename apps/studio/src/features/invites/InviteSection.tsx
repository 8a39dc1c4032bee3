import { rotateInviteCodeEndpoint } from '@coached/api/endpoints/studioProfile';
import { Button, Center, Group, TextInput } from '@mantine/core';
import { useClipboard, useDisclosure } from '@mantine/hooks';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../api/useApiMutation.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { Section } from '../../ui/Section.tsx';
import { useCoach } from '../session/useCoach.ts';
import { InviteCode } from './InviteCode.tsx';

export function InviteSection(): ReactElement {
  const { inviteCode } = useCoach();
  const clipboard = useClipboard();
  const [isConfirming, confirmation] = useDisclosure();
  const rotateCode = useApiMutation(rotateInviteCodeEndpoint, {
    successText: 'Invite code replaced.',
    onSuccess: confirmation.close,
  });
  const inviteUrl = `${window.location.origin}/join/${inviteCode}`;

  return (
    <Section
      title="Invite members"
      description="They scan the QR code, open the link or type the code in the app."
    >
      <Center>
        <QRCodeSVG value={inviteUrl} size={192} marginSize={2} title="QR code of the invite link" />
      </Center>
      <InviteCode inviteCode={inviteCode} />
      <Group gap="xs" align="flex-end">
        <TextInput
          label="Invite link"
          value={inviteUrl}
          readOnly
          flex={1}
          onFocus={(event) => event.currentTarget.select()}
        />
        {/* Browsers offer no clipboard on plain HTTP. */}
        {window.isSecureContext && (
          <Button variant="default" onClick={() => clipboard.copy(inviteUrl)}>
            {clipboard.copied ? 'Copied' : 'Copy'}
          </Button>
        )}
      </Group>
      <Button variant="subtle" onClick={confirmation.open}>
        Replace the code
      </Button>
      <ConfirmDialog
        isOpen={isConfirming}
        title="Replace the invite code?"
        confirmLabel="Replace"
        isDestructive
        isPending={rotateCode.isPending}
        onConfirm={() => rotateCode.mutate({})}
        onClose={confirmation.close}
      >
        The current code, link and QR code stop working. Your members stay.
      </ConfirmDialog>
    </Section>
  );
}
