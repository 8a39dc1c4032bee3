import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ChartCanvas } from './ChartCanvas.tsx';
import { layOutTrendBars } from './chartGeometry.ts';

const SIZE = { width: 200, height: 100 };
const LIGHT_ACCENT_PIXEL = [0xb5, 0x3c, 0x00, 0xff];
const TRANSPARENT_PIXEL = [0, 0, 0, 0];

// Skia hands each finished picture to its native view through this function.
const setViewProperty = jest.spyOn(globalThis.SkiaViewApi, 'setJsiProperty');

function readPixel(x: number, y: number) {
  const [, , picture] = setViewProperty.mock.lastCall;
  const canvas = Skia.Surface.Make(SIZE.width, SIZE.height).getCanvas();
  canvas.drawPicture(picture);
  return [
    ...canvas.readPixels(x, y, {
      width: 1,
      height: 1,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    }),
  ];
}

test('paints the shapes at the measured size, in the colors of the theme', async () => {
  await render(
    <ChartCanvas layOutShapes={(size) => layOutTrendBars([30, 120], size)} style={SIZE} />,
  );

  await fireEvent(screen.root, 'layout', { nativeEvent: { layout: SIZE } });

  await waitFor(() => expect(readPixel(150, 50)).toEqual(LIGHT_ACCENT_PIXEL));
  expect(readPixel(50, 50)).toEqual(TRANSPARENT_PIXEL);
});
