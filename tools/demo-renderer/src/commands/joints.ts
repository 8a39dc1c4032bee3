import { parseArgs } from 'node:util';
import { JOINTS } from '../checks/joints.ts';
import { loadDemos } from '../poses/loadDemos.ts';
import { createSampler } from '../rig/createSampler.ts';

function formatNumbers(numbers: number[]): string {
  return `[${numbers.map((value) => Number(value.toFixed(1))).join(',')}]`;
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { group: { type: 'string' } },
});

for (const demo of await loadDemos(positionals, values.group)) {
  const sampleSkeleton = createSampler(demo);
  for (const [timeSec] of demo.keyframes) {
    const skeleton = sampleSkeleton(timeSec);
    const fields = [
      ...JOINTS.map(
        ([name, getPosition]) => `${name} ${formatNumbers(getPosition(skeleton).toArray())}`,
      ),
      `knee flexion ${formatNumbers(skeleton.legs.map((leg) => leg.flexionDeg))}`,
      `elbow flexion ${formatNumbers(skeleton.arms.map((arm) => arm.flexionDeg))}`,
    ];
    console.log(`${demo.slug} at ${timeSec.toFixed(2)} s: ${fields.join(' ')}`);
  }
}
