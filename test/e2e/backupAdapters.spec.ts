import { defineHttpContract } from '../contracts/httpContract';
import { defineZipContract } from '../contracts/zipContract';
import { test as appTest, expect, openFreshApp } from './support/app';

/** Returns a fixture whose methods run those of the page's adapter. */
function createAdapterFixture(adapterName) {
  return async ({ page, directory: _directory }, provide) => {
    const adapter = await page.evaluateHandle(
      name => window.devControls.adapters[name],
      adapterName,
    );
    const methodNames = await adapter.evaluate(object => Object.keys(object));
    const bindMethod =
      name =>
      (...args) =>
        adapter.evaluate((object, call) => object[call.name](...call.args), {
          name,
          args,
        });
    await provide(
      Object.fromEntries(methodNames.map(name => [name, bindMethod(name)])),
    );
  };
}

const test = appTest.extend({
  async directory({ page }, provide) {
    await openFreshApp(page);
    await provide('/cache');
  },
  files: createAdapterFixture('files'),
  zip: createAdapterFixture('zip'),
  http: createAdapterFixture('http'),
  createTimeoutSignal: ({ page }, provide) =>
    provide(timeoutMs =>
      page.evaluateHandle(delayMs => AbortSignal.timeout(delayMs), timeoutMs),
    ),
});

test.describe('browser zip', () => defineZipContract(test, expect));
test.describe('browser HTTP', () => defineHttpContract(test, expect));
