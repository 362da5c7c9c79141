import { meanBy, range } from 'es-toolkit';

import { getBrightness, getRange, readPixels } from '../../../test/renderingHelpers';
import { PATTERN_IDS, type PatternId } from '../../domain/background';
import { resizeImage } from '../skiaImage';
import { getDefaultTint, renderPattern } from './patterns';

function renderSquare(patternId: PatternId, tint = getDefaultTint(patternId), edgePx = 64) {
  return renderPattern(patternId, tint, { widthPx: edgePx, heightPx: edgePx });
}

function listColors(image: ReturnType<typeof renderPattern>) {
  const { getPixel, width, height } = readPixels(image);
  return range(height).flatMap((y) => range(width).map((x) => getPixel(x, y)));
}

describe.each(PATTERN_IDS)('%s', (patternId) => {
  test('is opaque', () => {
    expect(listColors(renderSquare(patternId)).every((color) => color[3] === 255)).toBe(true);
  });

  test.each(['#FFFFFF', '#FFC9D9', '#1C2052'])('is visible on the tint %s', (tint) => {
    expect(getRange(listColors(renderSquare(patternId, tint)).map(getBrightness))).toBeGreaterThan(
      8,
    );
  });

  test('takes the colour of its tint', () => {
    // Only the top quarter counts, because the gradient fades from its tint to other colours.
    const getRedness = (tint: string) =>
      meanBy(
        listColors(renderSquare(patternId, tint)).slice(0, 16 * 64),
        ([red, , blue]) => red - blue,
      );

    expect(getRedness('#FFA0A0') - getRedness('#A0A0FF')).toBeGreaterThan(25);
  });

  test('shows the same picture at twice the resolution', () => {
    const [small, large] = [96, 192].map((edgePx) =>
      listColors(
        resizeImage(renderSquare(patternId, undefined, edgePx), { widthPx: 24, heightPx: 24 }),
      ),
    );

    const differences = small.map((color, index) =>
      Math.abs(getBrightness(color) - getBrightness(large[index])),
    );
    expect(meanBy(differences, Number)).toBeLessThan(3);
  });
});
