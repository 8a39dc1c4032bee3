/** sRGB. `background` is the surface color of the app's dark theme. */
export const COLORS = {
  background: 0x1a1d21,
  floor: 0x2e333a,
  shadow: 0x1f2328,
  wall: 0x59616d,
  shirt: 0xff7a3d,
  shorts: 0x62739a,
  shoe: 0xc9d1dd,
  sole: 0xffffff,
  load: 0x2bb8ad,
  loadTrim: 0x1b7f78,
  steel: 0xc3cad4,
  iron: 0x707988,
  wood: 0xc9a574,
};
