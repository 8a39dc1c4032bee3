import { setTimeout } from 'node:timers/promises';

type Batcher<Item> = {
  addItem: (item: Item) => void;
  waitUntilIdle: () => Promise<void>;
};

type BatcherOptions<Item> = {
  delayMs: number;
  processBatch: (items: Item[]) => Promise<void>;
  onError: (error: unknown) => void;
};

/** Collects items for `delayMs` and processes them together. Batches never overlap. */
export function createBatcher<Item>({
  delayMs,
  processBatch,
  onError,
}: BatcherOptions<Item>): Batcher<Item> {
  const pendingItems: Item[] = [];
  let processing: Promise<void> | null = null;

  async function processPendingItems(): Promise<void> {
    while (pendingItems.length > 0) {
      await setTimeout(delayMs);
      await processBatch(pendingItems.splice(0)).catch(onError);
    }
    processing = null;
  }

  return {
    addItem(item) {
      pendingItems.push(item);
      processing ??= processPendingItems();
    },
    async waitUntilIdle() {
      await processing;
    },
  };
}
