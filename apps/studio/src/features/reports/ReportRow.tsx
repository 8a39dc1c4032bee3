import { resolveReportEndpoint, type OpenReport } from '@coached/api/endpoints/studioReports';
import { formatTimeAgo } from '@coached/domain/formatTimeAgo';
import { Button, Group, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../api/useApiMutation.ts';
import { getBrowserTime } from '../../ui/browserTime.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';

const TEXTS_BY_TARGET_TYPE = {
  post: {
    label: 'Post',
    consequence: 'It leaves everyone’s feed. The workout still counts for its author.',
  },
  comment: { label: 'Comment', consequence: 'It is deleted for everyone.' },
};

export function ReportRow({ report }: { report: OpenReport }): ReactElement {
  const { label, consequence } = TEXTS_BY_TARGET_TYPE[report.targetType];
  const [isConfirming, confirmation] = useDisclosure();
  const dismissReport = useApiMutation(resolveReportEndpoint, { successText: 'Report dismissed.' });
  const removeContent = useApiMutation(resolveReportEndpoint, { successText: `${label} removed.` });
  const params = { reportId: report.id };

  return (
    <>
      <Stack gap={6} py={4} align="flex-start" miw={0}>
        <Text size="sm" c="dimmed">
          {label} by <b>{report.authorName}</b>
        </Text>
        <Text component="blockquote" style={{ whiteSpace: 'pre-line' }}>
          “{report.content}”
        </Text>
        <Text size="sm" c="dimmed">
          <Text span inherit c="danger" fw={600}>
            {report.reason}
          </Text>
          {` · ${formatTimeAgo(report.createdAt, getBrowserTime())}`}
        </Text>
      </Stack>
      <Group gap="xs">
        <Button
          variant="default"
          loading={dismissReport.isPending}
          onClick={() => dismissReport.mutate({ params, body: { status: 'dismissed' } })}
        >
          Dismiss
        </Button>
        <Button variant="light" color="danger" onClick={confirmation.open}>
          Remove
        </Button>
      </Group>
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={`Remove this ${report.targetType}?`}
        confirmLabel={`Remove ${report.targetType}`}
        isPending={removeContent.isPending}
        onConfirm={() => removeContent.mutate({ params, body: { status: 'removed' } })}
        onClose={confirmation.close}
      >
        {consequence} This can’t be undone.
      </ConfirmDialog>
    </>
  );
}
