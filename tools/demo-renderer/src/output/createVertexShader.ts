import { type BufferGeometry, Color, MathUtils, Vector3 } from 'three';
import { UP } from '../rig/transforms.ts';

/** Returns the sRGB color, from 0 to 255, of the vertex at `index`. */
export type VertexShader = (
  geometry: BufferGeometry,
  index: number,
) => [red: number, green: number, blue: number];

const GROUND_INTENSITY = 0.14;
const SKY_INTENSITY = 0.5;
const DIRECTIONAL_LIGHTS = [
  { direction: new Vector3(170, 140, 280).normalize(), intensity: 0.62 },
  { direction: new Vector3(-260, 140, -240).normalize(), intensity: 0.56 },
];

function convertToByte(channel: number): number {
  return Math.min(255, channel * 255);
}

/** Returns Lambert shading with lights that follow the camera, so every demo is lit alike. */
export function createVertexShader(cameraYawDeg: number): VertexShader {
  const lights = DIRECTIONAL_LIGHTS.map(({ direction, intensity }) => ({
    direction: direction.clone().applyAxisAngle(UP, MathUtils.degToRad(cameraYawDeg)),
    intensity,
  }));
  const normal = new Vector3();
  const color = new Color();
  return (geometry, index) => {
    normal.fromArray(geometry.getAttribute('normal').array, index * 3);
    let irradiance = MathUtils.mapLinear(normal.y, -1, 1, GROUND_INTENSITY, SKY_INTENSITY);
    for (const { direction, intensity } of lights) {
      irradiance += intensity * Math.max(0, normal.dot(direction));
    }
    color
      .fromArray(geometry.getAttribute('color').array, index * 3)
      .multiplyScalar(irradiance)
      .convertLinearToSRGB();
    return [convertToByte(color.r), convertToByte(color.g), convertToByte(color.b)];
  };
}
