import { Box, Button, Group, Text } from '@mantine/core';
import { Pencil, PersonStanding, Plus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { IconButton } from '../../ui/IconButton.tsx';
import { Page } from '../../ui/Page.tsx';
import { Placeholder } from '../../ui/Placeholder.tsx';
import { QueryContent } from '../../ui/QueryContent.tsx';
import { RowList } from '../../ui/RowList.tsx';
import { DemoButton } from './DemoButton.tsx';
import { MovementDialog } from './MovementDialog.tsx';
import { useMovementCatalog, type MovementCatalog } from './useMovementCatalog.ts';

export function MovementsPage(): ReactElement {
  const catalogQuery = useMovementCatalog();
  const [editedId, setEditedId] = useState<string | null>(null);

  function renderList({ movements }: MovementCatalog): ReactElement {
    const ownMovements = movements.filter(({ isBuiltIn }) => !isBuiltIn);
    if (ownMovements.length === 0) {
      return (
        <Placeholder
          icon={PersonStanding}
          title="No movements of your own yet"
          description={`Your workouts can already use ${movements.length} built-in movements. Add your own to teach one your way.`}
        />
      );
    }
    return (
      <RowList label="Movements" items={ownMovements} getKey={({ id }) => id}>
        {(movement) => (
          <>
            <Group wrap="nowrap">
              <DemoButton movement={movement} size={64} />
              <Box>
                <Text fw={600}>{movement.name}</Text>
                <Text size="sm" c="dimmed" lineClamp={2}>
                  {movement.cues.join(' ')}
                </Text>
              </Box>
            </Group>
            <IconButton
              icon={Pencil}
              label={`Edit ${movement.name}`}
              onClick={() => setEditedId(movement.id)}
            />
          </>
        )}
      </RowList>
    );
  }

  return (
    <Page
      title="Movements"
      description="Your own variations, with your cues and your clips."
      actions={
        <Button leftSection={<Plus size={18} />} onClick={() => setEditedId(createUuid())}>
          New movement
        </Button>
      }
    >
      <QueryContent query={catalogQuery}>{renderList}</QueryContent>
      <MovementDialog movementId={editedId} onClose={() => setEditedId(null)} />
    </Page>
  );
}
