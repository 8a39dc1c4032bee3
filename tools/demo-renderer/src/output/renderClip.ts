import { copyFile, mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getPosterFileName } from '@coached/domain/movement';
import { type Demo, listFrameTimes } from '../demo.ts';
import { DEMOS_DIRECTORY, calculateClipTag } from './clipFiles.ts';
import { createFrameRenderer } from './createFrameRenderer.ts';
import { encodeFrames } from './encodeFrames.ts';

const SIZE_PX = 720;
const POSTER_ARGUMENTS = '-pix_fmt yuvj420p -q:v 4 -update 1'.split(' ');
const CLIP_ARGUMENTS = [
  '-an -c:v libx264 -tune animation -crf 28 -threads 1 -pix_fmt yuv420p -movflags +faststart',
  // Without color tags, players guess the matrix and the clip does not match its poster.
  '-vf scale=out_color_matrix=bt709 -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1',
].flatMap((line) => line.split(' '));

/** Writes the clip and poster of `demo`. An interrupted encoding leaves the previous files. */
export async function renderClip(demo: Demo): Promise<void> {
  await using temporaryDirectory = await mkdtempDisposable(join(tmpdir(), 'demo-clip-'));
  const posterPath = join(temporaryDirectory.path, 'poster.jpg');
  const clipPath = join(temporaryDirectory.path, 'clip.mp4');
  const renderFrame = createFrameRenderer(demo, SIZE_PX);
  const frames = listFrameTimes(demo).values().map(renderFrame);
  await encodeFrames([renderFrame(demo.posterTimeSec)], SIZE_PX, [...POSTER_ARGUMENTS, posterPath]);
  await encodeFrames(frames, SIZE_PX, [
    ...CLIP_ARGUMENTS,
    '-metadata',
    `comment=${calculateClipTag(demo)}`,
    clipPath,
  ]);
  await copyFile(posterPath, join(DEMOS_DIRECTORY, getPosterFileName(demo.slug)));
  await copyFile(clipPath, join(DEMOS_DIRECTORY, `${demo.slug}.mp4`));
}
