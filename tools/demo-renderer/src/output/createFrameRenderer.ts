import { type BufferGeometry, Matrix4 } from 'three';
import type { Demo } from '../demo.ts';
import { COLORS } from '../scene/colors.ts';
import { createScene } from '../scene/createScene.ts';
import { type Part, visitVertices } from '../scene/part.ts';
import { type VertexShader, createVertexShader } from './createVertexShader.ts';
import {
  type Framebuffer,
  type Vertex,
  createFramebuffer,
  drawTriangle,
  resolvePixels,
  splitColor,
} from './framebuffer.ts';

/** Projects geometry vertically onto a plane just above the floor. */
const SHADOW_PROJECTION = new Matrix4().makeScale(1, 0, 1).setPosition(0, -0.4, 0);
const SHADOW_COLOR = splitColor(COLORS.shadow);
const FLOOR_COLOR = splitColor(COLORS.floor);

function drawGeometry(
  framebuffer: Framebuffer,
  geometry: BufferGeometry,
  matrix: Matrix4,
  shadeVertex: VertexShader,
): void {
  const vertices: Vertex[] = [];
  visitVertices(geometry, (vertex, index) => {
    const { x, y, z } = vertex.applyMatrix4(matrix);
    const [red, green, blue] = shadeVertex(geometry, index);
    vertices.push({ x, y, z, red, green, blue });
  });
  const indices = geometry.getIndex();
  if (!indices) {
    throw new Error(`expected indexed geometry; received non-indexed ${geometry.type}`);
  }
  for (let offset = 0; offset < indices.count; offset += 3) {
    const a = vertices[indices.getX(offset)];
    const b = vertices[indices.getX(offset + 1)];
    const c = vertices[indices.getX(offset + 2)];
    if (a && b && c) {
      drawTriangle(framebuffer, a, b, c);
    }
  }
}

/** Returns a function that draws `demo` at `timeSec` as a square of `sizePx` RGB0 pixels. */
export function createFrameRenderer(demo: Demo, sizePx: number): (timeSec: number) => Uint8Array {
  const { parts, floor, projection, sampleSkeleton } = createScene(demo);
  const framebuffer = createFramebuffer(sizePx, COLORS.background);
  const matrix = new Matrix4()
    .makeScale(framebuffer.size, framebuffer.size, 1)
    .multiply(projection);
  const shadowMatrix = matrix.clone().multiply(SHADOW_PROJECTION);
  const shadeVertex = createVertexShader(demo.cameraYawDeg);

  function drawParts(selectedParts: Part[], timeSec: number): void {
    const skeleton = sampleSkeleton(timeSec);
    for (const part of selectedParts) {
      const geometry = part.poseGeometry(skeleton);
      drawGeometry(framebuffer, geometry, matrix, shadeVertex);
      drawGeometry(framebuffer, geometry, shadowMatrix, () => SHADOW_COLOR);
    }
  }

  const staticParts = parts.filter((part) => part.isStatic);
  const movingParts = parts.filter((part) => !part.isStatic);
  drawGeometry(framebuffer, floor, matrix, () => FLOOR_COLOR);
  drawParts(staticParts, 0);
  const staticColors = framebuffer.colors.slice();
  const staticDepths = framebuffer.depths.slice();

  return (timeSec) => {
    framebuffer.colors.set(staticColors);
    framebuffer.depths.set(staticDepths);
    drawParts(movingParts, timeSec);
    return resolvePixels(framebuffer);
  };
}
