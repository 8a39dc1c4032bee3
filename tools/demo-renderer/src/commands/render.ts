import { parseArgs } from 'node:util';
import { isClipStale } from '../output/clipFiles.ts';
import { renderClip } from '../output/renderClip.ts';
import { loadDemos } from '../poses/loadDemos.ts';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { force: { type: 'boolean', default: false }, group: { type: 'string' } },
});
const demos = await loadDemos(positionals, values.group);
const staleDemos = demos.filter((demo) => values.force || isClipStale(demo));

for (const [index, demo] of staleDemos.entries()) {
  console.log(`[${index + 1}/${staleDemos.length}] ${demo.slug}`);
  await renderClip(demo);
}
console.log(`${staleDemos.length} rendered, ${demos.length - staleDemos.length} up to date`);
