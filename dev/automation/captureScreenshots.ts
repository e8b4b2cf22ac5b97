// Usage: npm run screenshots -- [--only REGEXP] [--sizes small,medium,large] [--output DIRECTORY]
import {globSync} from 'tinyglobby';
import {join, resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {PHONE_SIZES, PreviewBrowser} from './PreviewBrowser';
import type {Scenario} from './Scenario';

const ANIMATION_TIMEOUT_MS = 1200;

async function loadScenarios(): Promise<Scenario[]> {
  const modules = await Promise.all(
    globSync('dev/*/scenarios.ts').map(path => import(resolve(path))),
  );
  return modules.flatMap(module => module.SCENARIOS);
}

async function captureScreenshots() {
  const {values: options} = parseArgs({
    options: {
      only: {type: 'string', default: ''},
      sizes: {type: 'string', default: 'small,medium,large'},
      output: {type: 'string', default: 'build/screenshots'},
    },
  });
  const scenarios = (await loadScenarios()).filter(({name}) =>
    new RegExp(options.only).test(name),
  );
  const sizes = Object.entries(PHONE_SIZES).filter(([name]) =>
    options.sizes.split(',').includes(name),
  );
  const preview = await PreviewBrowser.start();

  for (const scenario of scenarios) {
    const captures = sizes.map(async ([sizeName, size]) => {
      const page = await preview.openScenario(scenario, {size, scale: 2});
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({
        path: join(options.output, sizeName, `${scenario.name}.png`),
      });
      await page.close();
    });
    await Promise.all(captures).catch(error => {
      console.error(`${scenario.name}: ${error}`);
      process.exitCode = 1;
    });
  }
  await preview.stop();
  for (const error of preview.pageErrors) {
    console.error(error);
    process.exitCode = 1;
  }
}

captureScreenshots();
