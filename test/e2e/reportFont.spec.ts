import { execFileSync, spawnSync } from 'node:child_process';
import { createFakeDevice } from '../adapters/createFakeDevice';
import { expect, test } from './support/app';
import { printRegister } from './support/printRegister';
import { readPdfPages } from './support/reports';

/** Runs in the page. Returns the overlap, from 0 to 1, of the foreground masks of an image and of each text. */
async function measureMaskOverlaps({ pngBase64, fontBase64, texts }) {
  const [width, height] = [1500, 300];
  document.fonts.add(
    await new FontFace(
      'Screen',
      `url(data:font/ttf;base64,${fontBase64})`,
    ).load(),
  );
  const image = Object.assign(new Image(), {
    src: `data:image/png;base64,${pngBase64}`,
  });
  await image.decode();

  function drawMask(drawContent) {
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.font = '120px Screen';
    drawContent(context);
    const { data } = context.getImageData(0, 0, width, height);
    const pixelIndexes = [...Array(width * height).keys()].filter(
      index => data[4 * index] < 128 && data[4 * index + 3] > 128,
    );
    return { canvas: context.canvas, pixelIndexes };
  }

  /** Stretches the mask over the whole canvas, so that position and size do not matter. */
  function normalizeMask(drawContent) {
    const { canvas, pixelIndexes } = drawMask(drawContent);
    const columns = new Set(pixelIndexes.map(index => index % width));
    const rows = new Set(pixelIndexes.map(index => Math.floor(index / width)));
    const [left, top] = [Math.min(...columns), Math.min(...rows)];
    const maskSize = [Math.max(...columns) - left, Math.max(...rows) - top];
    return drawMask(context =>
      context.drawImage(canvas, left, top, ...maskSize, 0, 0, width, height),
    ).pixelIndexes;
  }

  const imageMask = new Set(
    normalizeMask(context => context.drawImage(image, 0, 0)),
  );
  return texts.map(text => {
    const textMask = normalizeMask(context => context.fillText(text, 40, 180));
    const sharedCount = textMask.filter(index => imageMask.has(index)).length;
    return sharedCount / (imageMask.size + textMask.length - sharedCount);
  });
}

test('Gujarati prints in the bundled font, with the shapes that the screen draws', async ({
  browser,
  page,
}) => {
  test.skip(
    Boolean(spawnSync('pdftoppm', ['-v']).error),
    'pdftoppm is not installed',
  );
  const [species, notes] = ['સિંહ', 'વૃક્ષ, ક્ષેત્ર, દીપડો'];
  const pdf = await printRegister(
    browser,
    'sighting',
    [{ species, notes: `Start\n\n${notes}\n\n${species}\n\nEnd` }],
    { language: 'gu' },
  );
  const fontNames = pdf
    .toString('latin1')
    .match(/(?<=\/FontName \/\w+\+)[\w-]+/g);
  expect(new Set(fontNames)).toEqual(
    new Set(['NotoSansGujarati-Regular', 'NotoSansGujarati-Bold']),
  );

  const [{ items, size }] = await readPdfPages(pdf);
  const [start, end] = ['Start', 'End'].map(word =>
    items.find(({ text }) => text.includes(word)),
  );
  const pixelsPerPoint = 12;
  for (const [index, text] of [notes, species].entries()) {
    const baselineY = size[1] - start.y + ((start.y - end.y) * (index + 1)) / 3;
    const cropArguments = Object.entries({
      r: 72,
      x: end.x - 1,
      y: baselineY - 13,
      W: 120,
      H: 20,
    }).flatMap(([name, points]) => [
      `-${name}`,
      String(Math.round(points * pixelsPerPoint)),
    ]);
    const [shapedOverlap, unshapedOverlap] = await page.evaluate(
      measureMaskOverlaps,
      {
        pngBase64: execFileSync(
          'pdftoppm',
          ['-png', '-singlefile', ...cropArguments, '-'],
          { input: pdf },
        ).toString('base64'),
        fontBase64: await createFakeDevice().readFontBase64(
          'NotoSansGujarati-Regular.ttf',
        ),
        // A zero-width space between the characters prevents conjuncts and reordering.
        texts: [text, [...text].join('\u200B')],
      },
    );
    expect(shapedOverlap, text).toBeGreaterThan(0.7);
    expect(unshapedOverlap, text).toBeLessThan(0.4);
  }
});
