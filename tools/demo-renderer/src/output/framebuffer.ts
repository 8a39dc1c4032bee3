// A scene has a few thousand untextured triangles, so a scanline rasterizer draws it in
// milliseconds, with no GPU or browser.

/** Position in samples, with z toward the camera, and sRGB color from 0 to 255. */
export type Vertex = { x: number; y: number; z: number; red: number; green: number; blue: number };

/** A square of `size` samples. Each color is packed as 0xBBGGRR. */
export type Framebuffer = { size: number; colors: Int32Array; depths: Float32Array };

/** Returns a framebuffer with 2 x 2 samples for each of `sizePx` x `sizePx` pixels. */
export function createFramebuffer(sizePx: number, backgroundColor: number): Framebuffer {
  const size = sizePx * 2;
  return {
    size,
    colors: new Int32Array(size * size).fill(packColor(...splitColor(backgroundColor))),
    depths: new Float32Array(size * size).fill(-Infinity),
  };
}

/** Splits 0xRRGGBB. */
export function splitColor(color: number): [red: number, green: number, blue: number] {
  return [color >> 16, (color >> 8) & 0xff, color & 0xff];
}

function packColor(red: number, green: number, blue: number): number {
  return red | (green << 8) | (blue << 16);
}

/** Returns the x at which the edge crosses row `y`, or `fallbackX` unless it descends through it. */
function intersectEdge(top: Vertex, bottom: Vertex, y: number, fallbackX: number): number {
  if (y < top.y || y >= bottom.y) {
    return fallbackX;
  }
  return top.x + ((bottom.x - top.x) * (y - top.y)) / (bottom.y - top.y);
}

/** Draws a depth-tested triangle with interpolated color. Skips it when it is clockwise on screen. */
export function drawTriangle(
  { size, colors, depths }: Framebuffer,
  a: Vertex,
  b: Vertex,
  c: Vertex,
): void {
  const determinant = (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
  if (determinant >= 0) {
    return;
  }
  const startY = Math.max(0, Math.ceil(Math.min(a.y, b.y, c.y)));
  const endY = Math.min(size, Math.max(a.y, b.y, c.y));
  // Gradients of the barycentric weights of `b` and `c`.
  const bPerX = (c.y - a.y) / determinant;
  const bPerY = (a.x - c.x) / determinant;
  const cPerX = (a.y - b.y) / determinant;
  const cPerY = (b.x - a.x) / determinant;

  for (let y = startY; y < endY; y++) {
    const leftX = Math.min(
      intersectEdge(a, b, y, size),
      intersectEdge(b, c, y, size),
      intersectEdge(c, a, y, size),
    );
    const rightX = Math.max(
      intersectEdge(b, a, y, 0),
      intersectEdge(c, b, y, 0),
      intersectEdge(a, c, y, 0),
    );
    const endX = Math.min(size, rightX);
    for (let x = Math.max(0, Math.ceil(leftX)); x < endX; x++) {
      const bWeight = (x - a.x) * bPerX + (y - a.y) * bPerY;
      const cWeight = (x - a.x) * cPerX + (y - a.y) * cPerY;
      const depth = a.z + bWeight * (b.z - a.z) + cWeight * (c.z - a.z);
      const index = y * size + x;
      if (depth > (depths[index] ?? Infinity)) {
        depths[index] = depth;
        colors[index] = packColor(
          a.red + bWeight * (b.red - a.red) + cWeight * (c.red - a.red),
          a.green + bWeight * (b.green - a.green) + cWeight * (c.green - a.green),
          a.blue + bWeight * (b.blue - a.blue) + cWeight * (c.blue - a.blue),
        );
      }
    }
  }
}

/** Averages each 8-bit channel of two packed colors, without a carry between channels. */
function averageColors(first = 0, second = 0): number {
  return (first & second) + (((first ^ second) & 0xfefefe) >> 1);
}

/** Averages each 2 x 2 block of samples. Returns 4 bytes per pixel: red, green, blue and 0. */
export function resolvePixels({ size, colors }: Framebuffer): Uint8Array {
  const pixels = new Int32Array(colors.length / 4);
  let pixelIndex = 0;
  for (let y = 0; y < size; y += 2) {
    for (let index = y * size; index < (y + 1) * size; index += 2) {
      pixels[pixelIndex++] = averageColors(
        averageColors(colors[index], colors[index + 1]),
        averageColors(colors[index + size], colors[index + size + 1]),
      );
    }
  }
  return new Uint8Array(pixels.buffer);
}
