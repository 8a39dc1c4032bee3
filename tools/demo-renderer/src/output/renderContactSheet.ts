import { type Demo, listFrameTimes } from '../demo.ts';
import { createFrameRenderer } from './createFrameRenderer.ts';
import { encodeFrames } from './encodeFrames.ts';

type SheetOptions = {
  outputPath: string;
  cellSizePx: number;
  /** Evenly spaced frames per demo. Null selects the poster and the distinct keyframes. */
  frameCount: number | null;
};

const SHEET_WIDTH_PX = 1600;

function listCellTimes(demo: Demo, frameCount: number | null): number[] {
  if (frameCount !== null) {
    return listFrameTimes(demo, frameCount);
  }
  const poses = demo.keyframes.map(([, pose]) => JSON.stringify(pose));
  const keyframeTimesSec = demo.keyframes
    .filter(([, pose], index) => poses.indexOf(JSON.stringify(pose)) === index)
    .map(([timeSec]) => timeSec);
  return [...new Set([...keyframeTimesSec, demo.posterTimeSec])].sort(
    (first, second) => first - second,
  );
}

/** Writes one image with a labeled cell for each selected frame of `demos`. */
export async function renderContactSheet(
  demos: Demo[],
  { outputPath, cellSizePx, frameCount }: SheetOptions,
): Promise<void> {
  const labels = demos.flatMap((demo) =>
    listCellTimes(demo, frameCount).map((timeSec) => {
      const label = timeSec === 0 ? demo.slug : `${timeSec.toFixed(2)} s`;
      return timeSec === demo.posterTimeSec ? `${label} *` : label;
    }),
  );
  const columnCount = Math.min(labels.length, Math.ceil(SHEET_WIDTH_PX / cellSizePx));
  const filters = [
    ...labels.map(
      (label, index) =>
        `drawtext=text='${label}':enable='eq(n,${index})':x=3:y=3:fontsize=14:fontcolor=white`,
    ),
    `tile=${columnCount}x${Math.ceil(labels.length / columnCount)}:padding=2`,
  ];
  const frames = demos
    .values()
    .flatMap((demo) => listCellTimes(demo, frameCount).map(createFrameRenderer(demo, cellSizePx)));
  await encodeFrames(frames, cellSizePx, [
    '-vf',
    filters.join(','),
    ...'-q:v 3 -update 1'.split(' '),
    outputPath,
  ]);
}
