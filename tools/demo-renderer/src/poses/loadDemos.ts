import type { Demo } from '../demo.ts';

// The imports are dynamic so that a `group` loads even when another group's module throws.
const LOADER_BY_GROUP = new Map<string, () => Promise<Demo[]>>([
  ['floor', async () => (await import('./floor/floorDemos.ts')).FLOOR_DEMOS],
  ['standing', async () => (await import('./standing/standingDemos.ts')).STANDING_DEMOS],
  ['weighted', async () => (await import('./weighted/weightedDemos.ts')).WEIGHTED_DEMOS],
]);
const GROUPS = [...LOADER_BY_GROUP.keys()];

function loadGroup(group: string): Promise<Demo[]> {
  const loadModule = LOADER_BY_GROUP.get(group);
  if (!loadModule) {
    throw new Error(`group must be one of ${GROUPS.join(', ')}; received "${group}"`);
  }
  return loadModule();
}

/** Returns the demos with `slugs`, or all when it is empty, from `group` or from every group. */
export async function loadDemos(slugs: string[] = [], group?: string): Promise<Demo[]> {
  const groups = group === undefined ? GROUPS : [group];
  const demos = (await Promise.all(groups.map(loadGroup))).flat();
  if (slugs.length === 0) {
    return demos;
  }
  return slugs.map((slug) => {
    const demo = demos.find((candidate) => candidate.slug === slug);
    if (!demo) {
      throw new Error(`no demo has slug "${slug}" in ${groups.join(', ')}`);
    }
    return demo;
  });
}
