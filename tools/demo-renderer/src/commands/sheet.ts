import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { renderContactSheet } from '../output/renderContactSheet.ts';
import { loadDemos } from '../poses/loadDemos.ts';

function parseCount(option: string, text: string): number {
  if (!/^[1-9]\d{0,2}$/.test(text)) {
    throw new Error(`--${option} must be an integer from 1 to 999; received "${text}"`);
  }
  return Number(text);
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    frames: { type: 'string' },
    group: { type: 'string' },
    output: { type: 'string', default: join(tmpdir(), 'contact-sheet.jpg') },
    size: { type: 'string', default: '200' },
  },
});
const outputPath = resolve(values.output);
await renderContactSheet(await loadDemos(positionals, values.group), {
  outputPath,
  cellSizePx: parseCount('size', values.size),
  frameCount: values.frames === undefined ? null : parseCount('frames', values.frames),
});
console.log(outputPath);
