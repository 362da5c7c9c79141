import { test, type Page } from '@playwright/test';

import { RenderingPage } from '../../bench/rendering/RenderingPage';
import { PATTERN_IDS } from '../../src/domain/background';
import { FILTERS, OUTLINE_COLORS, type StickerStyle } from '../../src/domain/stickerStyle';
import { buildPlacement } from '../../test/builders';
import { getSamplePath } from '../support/PreviewApp';

// Writes the pictures of docs/rendering.md. Each cell is an exported board.

const SAMPLE_NAMES = ['daisy', 'cedar-ridge-badge', 'fox'];
const SAMPLE_EDGE_PX = 660;
const CELL_EDGE_PX = 360;
const PAGE_COLOR = '#F6F0E4';

interface Cell {
  dataUri: string;
  label: string;
}

async function saveGallery(
  page: Page,
  name: string,
  cells: Cell[],
  columnCount: number,
  gapPx = 0,
) {
  const figures = cells.map(
    ({ dataUri, label }) => `<div><img src="${dataUri}"><br>${label}</div>`,
  );
  await page.goto('about:blank');
  await page.setContent(`
    <main style="display: inline-grid; grid-template-columns: repeat(${columnCount}, auto); gap: ${gapPx}px;
      padding: 24px; background: ${PAGE_COLOR}; font: bold 26px/1.6 sans-serif; text-align: center">
      ${figures.join('')}
    </main>`);
  await page.locator('main').screenshot({ path: `docs/images/${name}.jpg`, quality: 85 });
}

async function renderSticker(
  rendering: RenderingPage,
  stickerId: string,
  style: Partial<StickerStyle>,
  scale: number,
) {
  const { dataUri } = await rendering.renderBoard({
    aspect: '1:1',
    content: {
      background: { kind: 'solid', color: PAGE_COLOR, patternId: null, photoPath: null },
      placements: [buildPlacement({ stickerId, scale, ...style })],
    },
    longEdgePx: CELL_EDGE_PX,
    hasLogo: false,
  });
  return dataUri;
}

test('filters', async ({ page }) => {
  const rendering = await RenderingPage.open(page);
  const cells = [];
  for (const name of SAMPLE_NAMES) {
    await rendering.addStickers([name], getSamplePath(`stickers/${name}.png`), SAMPLE_EDGE_PX);
    for (const filter of FILTERS) {
      const label = name === SAMPLE_NAMES.at(-1) ? filter : '';
      cells.push({ dataUri: await renderSticker(rendering, name, { filter }, 2.55), label });
    }
  }
  await saveGallery(page, 'filters', cells, FILTERS.length);
});

test('outlines', async ({ page }) => {
  const rendering = await RenderingPage.open(page);
  await rendering.addStickers(['guitar'], getSamplePath('stickers/guitar.png'), SAMPLE_EDGE_PX);
  const cells = [];
  for (const [index, [name, outlineColor]] of Object.entries(OUTLINE_COLORS).entries()) {
    const outlineWidth = [2, 4, 8][index % 3];
    const dataUri = await renderSticker(rendering, 'guitar', { outlineColor, outlineWidth }, 2.3);
    cells.push({ dataUri, label: `${name}, ${outlineWidth} pt` });
  }
  await saveGallery(page, 'outlines', cells, cells.length);
});

test('patterns', async ({ page }) => {
  const rendering = await RenderingPage.open(page);
  const cells = [];
  for (const patternId of PATTERN_IDS) {
    const color = await page.evaluate((id) => window.rendering.getDefaultTint(id), patternId);
    const { dataUri } = await rendering.renderBoard({
      aspect: '1:1',
      content: {
        background: { kind: 'pattern', color, patternId, photoPath: null },
        placements: [],
      },
      longEdgePx: CELL_EDGE_PX,
      hasLogo: false,
    });
    cells.push({ dataUri, label: patternId });
  }
  await saveGallery(page, 'patterns', cells, 6, 20);
});
