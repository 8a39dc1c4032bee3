import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';
import { FRAMES_PER_SECOND } from '../demo.ts';

/** Pipes square RGB0 `frames` to ffmpeg. `outputArguments` ends with the output path. */
export async function encodeFrames(
  frames: Iterable<Uint8Array>,
  sizePx: number,
  outputArguments: string[],
): Promise<void> {
  const inputArguments =
    `-y -loglevel error -filter_threads 1 -f rawvideo -pixel_format rgb0 -video_size ${sizePx}x${sizePx} -framerate ${FRAMES_PER_SECOND} -i -`.split(
      ' ',
    );
  const ffmpeg = spawn('ffmpeg', [...inputArguments, ...outputArguments], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  try {
    await once(ffmpeg, 'spawn');
  } catch (error) {
    throw new Error('cannot start ffmpeg; install it and add it to PATH', { cause: error });
  }
  await Promise.all([pipeline(frames, ffmpeg.stdin), once(ffmpeg, 'close')]);
  if (ffmpeg.exitCode !== 0) {
    throw new Error(`ffmpeg exited with ${String(ffmpeg.exitCode ?? ffmpeg.signalCode)}`);
  }
}
