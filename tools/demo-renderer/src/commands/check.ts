import { parseArgs } from 'node:util';
import { checkDemo } from '../checks/checkDemo.ts';
import { loadDemos } from '../poses/loadDemos.ts';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { group: { type: 'string' } },
});
const demos = await loadDemos(positionals, values.group);

let failureCount = 0;
for (const demo of demos) {
  const violations = checkDemo(demo);
  if (violations.length > 0) {
    console.log([demo.slug, ...violations].join('\n  '));
    failureCount += 1;
    process.exitCode = 1;
  }
}
console.log(`${demos.length - failureCount} of ${demos.length} demos pass`);
