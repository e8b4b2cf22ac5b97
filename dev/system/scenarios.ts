import type {Scenario} from '../automation/Scenario';

export const SCENARIOS: Scenario[] = [
  {
    name: 'recovery-damaged-data',
    storedState: {mixes: {mixes: [{id: 'incomplete'}]}},
  },
  {
    name: 'recovery-unreadable',
    async act(page) {
      await page.addInitScript(`
        const getItem = Storage.prototype.getItem;
        Storage.prototype.getItem = function (key) {
          if (key === 'mixes') throw new Error('Cannot read "mixes"');
          return getItem.call(this, key);
        };`);
      await page.reload();
    },
  },
  {
    name: 'recovery-newer-version',
    async act(page) {
      await page.getByText('Pick a sound').waitFor();
      await page.addInitScript(
        `localStorage.setItem('mixes', '{"version":99}')`,
      );
      await page.reload();
    },
  },
];
