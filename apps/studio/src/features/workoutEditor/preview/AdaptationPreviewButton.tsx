import { levelSchema, SETUP_LABELS, type Setup } from '@coached/domain/trainingOptions';
import { Button, Modal, SegmentedControl, SimpleGrid, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState, type ReactElement } from 'react';
import { listOptions } from '../../../forms/listOptions.ts';
import { AdaptationCard, type PreviewProps } from './AdaptationCard.tsx';

export function AdaptationPreviewButton(props: PreviewProps): ReactElement {
  const [isOpen, dialog] = useDisclosure();
  const [setup, setSetup] = useState<Setup>('bodyweight');
  return (
    <>
      <Button variant="default" onClick={dialog.open}>
        Preview by setup and level
      </Button>
      <Modal opened={isOpen} title="One workout for every member" size={960} onClose={dialog.close}>
        <Stack>
          <Text c="dimmed">
            This is the main part that members get when they choose “Adapt for me”.
          </Text>
          <SegmentedControl
            aria-label="Setup"
            data={listOptions(SETUP_LABELS)}
            value={setup}
            onChange={setSetup}
          />
          <SimpleGrid cols={{ base: 1, sm: 3 }} spacing="sm">
            {levelSchema.options.map((level) => (
              <AdaptationCard key={level} {...props} setup={setup} level={level} />
            ))}
          </SimpleGrid>
        </Stack>
      </Modal>
    </>
  );
}
