import type { Movement } from '@coached/domain/movement';
import { MAX_BLOCK_COUNT, type Block } from '@coached/domain/workout';
import { Checkbox, Divider, Group, Stack } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { ListItemControls } from '../../../ui/ListItemControls.tsx';
import { Section } from '../../../ui/Section.tsx';
import { DemoButton } from '../../movements/DemoButton.tsx';
import { MovementSelect } from '../../movements/MovementSelect.tsx';
import type { MovementCatalog } from '../../movements/useMovementCatalog.ts';
import { toBlockDraft, type BlockDraft } from '../draft/blockDraft.ts';
import type { FieldErrors } from '../draft/readDraft.ts';
import type { BlockListName } from '../draft/workoutDraft.ts';
import type { DraftState } from '../useWorkoutDraft.ts';
import { BlockFields } from './BlockFields.tsx';

const DEFAULT_REPS = 10;
const DEFAULT_SECONDS = 30;

const LABELS_BY_LIST: Record<BlockListName, { title: string; addLabel: string }> = {
  warmUpBlocks: { title: 'Warm-up', addLabel: 'Add a warm-up drill' },
  blocks: { title: 'Movements', addLabel: 'Add a movement' },
  coolDownBlocks: { title: 'Cool-down', addLabel: 'Add a cool-down stretch' },
};

type BlockListSectionProps = {
  listName: BlockListName;
  state: DraftState;
  catalog: MovementCatalog;
  errors: FieldErrors;
};

export function BlockListSection({
  listName,
  state,
  catalog,
  errors,
}: BlockListSectionProps): ReactElement {
  const { title, addLabel } = LABELS_BY_LIST[listName];
  const { format } = state.draft.timing;
  const blocks = state.draft[listName];
  const isTimed = listName !== 'blocks';
  const isFull = blocks.length >= MAX_BLOCK_COUNT;
  const setBlocks = (newBlocks: BlockDraft[]): void =>
    state.updateFields({ [listName]: newBlocks });

  function getDefaultQuantity(movement: Movement): Partial<Block> {
    if (isTimed || (movement.secondsPerRep === null && format !== 'circuit')) {
      return { seconds: DEFAULT_SECONDS };
    }
    // The work time of a circuit and the rungs of a ladder already give the quantity.
    return format === 'circuit' || format === 'ladder' ? {} : { reps: DEFAULT_REPS };
  }

  function addBlock(movement: Movement): void {
    const block = {
      movementId: movement.id,
      isPerSide: movement.isPerSide,
      ...getDefaultQuantity(movement),
    };
    const key = Math.max(-1, ...blocks.map((other) => other.key)) + 1;
    setBlocks([...blocks, toBlockDraft(block, key, state.loadUnit)]);
  }

  function renderBlock(block: BlockDraft, index: number): ReactElement {
    const movement = catalog.movementById.get(block.movementId);
    const name = movement?.name ?? 'Unknown movement';
    const updateBlock = (changes: Partial<BlockDraft>): void =>
      setBlocks(blocks.with(index, { ...block, ...changes }));
    return (
      <Stack key={block.key} role="group" aria-label={name} gap={4}>
        <Group gap="sm">
          {movement && <DemoButton movement={movement} size={48} />}
          <MovementSelect
            aria-label="Movement"
            flex="1 1 9rem"
            movements={catalog.movements}
            value={block.movementId}
            onSelect={({ id }) => updateBlock({ movementId: id })}
          />
          <Checkbox
            label="Each side"
            size="xs"
            checked={block.isPerSide}
            onChange={(event) => updateBlock({ isPerSide: event.currentTarget.checked })}
          />
          <ListItemControls
            name={name}
            items={blocks}
            item={block}
            onReorder={setBlocks}
            onRemove={() => setBlocks(blocks.toSpliced(index, 1))}
          />
        </Group>
        <BlockFields
          block={block}
          isTimed={isTimed}
          findError={(field) => errors[`${listName}.${index}.${field}`]}
          onChange={updateBlock}
        />
        <Divider mt="sm" />
      </Stack>
    );
  }

  return (
    <Section title={title}>
      {/* Pasted text can yield hundreds of blocks, whose fields would freeze the page. */}
      {blocks.slice(0, MAX_BLOCK_COUNT).map(renderBlock)}
      <MovementSelect
        aria-label={addLabel}
        placeholder={isFull ? `The limit is ${MAX_BLOCK_COUNT} movements` : addLabel}
        readOnly={isFull}
        leftSection={<Plus size={16} />}
        error={errors[listName]}
        movements={catalog.movements}
        value={null}
        onSelect={addBlock}
      />
    </Section>
  );
}
