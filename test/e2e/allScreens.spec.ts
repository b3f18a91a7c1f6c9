import axe from 'axe-core';
import { FAKE_DRIVE_PATH } from '../../dev/fakeDrive/protocol';
import { expect, test } from './support/app';
import { walkScreens } from './support/walkScreens';

/** Abbreviations, the language's own name, the dev page's heading and platform, file names, an account, and a species' other names. */
const PERMITTED_LATIN_PATTERN =
  /GPS|PDF|CSV|KM[LZ]|GPX|GeoJSON|English|Development preview|web \d|\S+\.(zip|pdf)|\S+@\S+|.* · [A-Z][a-z]+ [a-z]+.*/g;

test.use({ viewport: { width: 320, height: 568 } });
test.describe.configure({ timeout: 600_000 });

async function listAxeViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  // A notice fades, and has no settled contrast meanwhile.
  const { violations } = await page.evaluate(() =>
    window.axe.run({ exclude: '[data-testid=notice]' }),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
}

/** Returns the texts that leave the screen or their own box, outside a row that scrolls sideways. */
function listClippedTexts(page) {
  return page.evaluate(() => {
    const scrollsSideways = element =>
      element &&
      (getComputedStyle(element).overflowX === 'auto' ||
        scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('div[dir=auto]')]
      .filter(
        element =>
          element.checkVisibility() &&
          !element.closest('[aria-hidden=true]') &&
          !scrollsSideways(element),
      )
      .filter(
        element =>
          element.getBoundingClientRect().right > innerWidth ||
          element.scrollWidth > element.clientWidth + 1,
      )
      .map(element => element.textContent)
      .filter(text => !text.endsWith('.pdf'));
  });
}

for (const [locale, colorScheme] of [
  ['en-IN', 'light'],
  ['gu-IN', 'dark'],
]) {
  test.describe(`${locale}, ${colorScheme}`, () => {
    test.use({ locale, colorScheme });

    test('every screen is accessible, translated and unclipped with large text', async ({
      page,
    }) => {
      await walkScreens(page, { fontScale: 1.5 }, async screenName => {
        // Polling waits for an opening animation to end.
        await expect
          .configure({ soft: true })
          .poll(() => listAxeViolations(page), {
            message: screenName,
            timeout: 20_000,
          })
          .toEqual([]);
        expect.soft(await listClippedTexts(page), screenName).toEqual([]);
        const screenText = await page.locator('body').innerText();
        const untranslatedPattern =
          locale === 'gu-IN' ? /[a-z]{3,}/gi : /{{|\b[a-z]+\.[a-z]{3,}/g;
        expect
          .soft(
            screenText
              .replace(PERMITTED_LATIN_PATTERN, '')
              .match(untranslatedPattern),
            screenName,
          )
          .toBeNull();
      });
    });
  });
}

test('no screen contacts another host, and Drive is contacted only after a tap', async ({
  page,
  context,
  baseURL,
}) => {
  const requestUrls = [];
  context.on('request', request => requestUrls.push(request.url()));
  page.on('websocket', socket => requestUrls.push(socket.url()));
  const screensAfterDriveContact = [];
  await walkScreens(page, {}, screenName => {
    if (
      requestUrls.some(url => url.startsWith(`${baseURL}${FAKE_DRIVE_PATH}/`))
    ) {
      screensAfterDriveContact.push(screenName);
    }
  });
  const hosts = requestUrls
    .filter(url => !/^(blob|data):/.test(url))
    .map(url => new URL(url).host);
  expect([...new Set(hosts)]).toEqual([new URL(baseURL).host]);
  expect(screensAfterDriveContact[0]).toBe('backup-drive');
});
