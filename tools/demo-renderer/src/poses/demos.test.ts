import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { builtInMovements } from '@coached/content/builtInMovements';
import { getPosterFileName } from '@coached/domain/movement';
import { expect, test } from 'vitest';
import { checkDemo } from '../checks/checkDemo.ts';
import { DEMOS_DIRECTORY, isClipStale } from '../output/clipFiles.ts';
import { selectAthlete } from '../scene/athletes.ts';
import { loadDemos } from './loadDemos.ts';

const demos = await loadDemos();
const catalogSlugs = builtInMovements.map((movement) => movement.demoSlug);
const fileNames = readdirSync(DEMOS_DIRECTORY).filter((name) => !name.startsWith('.'));

test('has exactly one demo for each catalog movement', () => {
  expect(demos.map((demo) => demo.slug).sort()).toEqual(catalogSlugs.toSorted());
});

test('stores a clip and a poster for each catalog movement, and no other file', () => {
  const expectedNames = catalogSlugs.flatMap((slug) => [getPosterFileName(slug), `${slug}.mp4`]);

  expect(fileNames.toSorted()).toEqual(expectedNames.sort());
});

test('has no stale clip (npm run demos:render updates them)', () => {
  expect(demos.filter((demo) => isClipStale(demo)).map((demo) => demo.slug)).toEqual([]);
});

test('gives no two movements the same poses and equipment', () => {
  const groups = Map.groupBy(demos, ({ equipment, keyframes }) =>
    JSON.stringify([equipment, keyframes.map(([, pose]) => pose)]),
  );
  const duplicates = [...groups.values()].filter((group) => group.length > 1).flat();

  expect(duplicates.map((demo) => demo.slug)).toEqual([]);
});

test('keeps clips and posters within 20 MB', () => {
  const byteCounts = fileNames.map((name) => statSync(join(DEMOS_DIRECTORY, name)).size);

  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThanOrEqual(20_000_000);
});

test('shows each athlete in 40% to 60% of the catalog', () => {
  const slugs = catalogSlugs.filter((slug) => selectAthlete(slug) === selectAthlete('air-squat'));

  expect(Math.abs(slugs.length / catalogSlugs.length - 0.5)).toBeLessThanOrEqual(0.1);
});

test.each(demos)('$slug passes the automatic checks', (demo) => {
  expect(checkDemo(demo)).toEqual([]);
});
