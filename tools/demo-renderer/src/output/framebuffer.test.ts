import { expect, test } from 'vitest';
import { createFramebuffer, drawTriangle, resolvePixels } from './framebuffer.ts';

/** A counterclockwise triangle that covers the samples of one pixel from `leftX` on. */
function createTriangle({ red, z = 0, leftX = -1 }) {
  return [
    [leftX, -1],
    [leftX, 9],
    [9, -1],
  ].map(([x, y]) => ({ x, y, z, red, green: 0, blue: 0 }));
}

test('keeps the nearer triangle when a farther one is drawn later', () => {
  const framebuffer = createFramebuffer(1, 0);
  drawTriangle(framebuffer, ...createTriangle({ red: 200, z: 2 }));
  drawTriangle(framebuffer, ...createTriangle({ red: 50, z: 1 }));

  expect(resolvePixels(framebuffer)[0]).toBe(200);
});

test('skips a triangle that faces away from the camera', () => {
  const framebuffer = createFramebuffer(1, 0x102030);
  drawTriangle(framebuffer, ...createTriangle({ red: 200 }).reverse());

  expect([...resolvePixels(framebuffer)]).toEqual([0x10, 0x20, 0x30, 0]);
});

test('blends a half-covered pixel with the background', () => {
  const framebuffer = createFramebuffer(1, 0);
  drawTriangle(framebuffer, ...createTriangle({ red: 200, leftX: 0.5 }));

  expect(resolvePixels(framebuffer)[0]).toBe(100);
});
