import type {Scenario} from '../automation/Scenario';

export const SCENARIOS: Scenario[] = [
  {
    name: 'recovery-damaged-data',
    storedState: {mixes: {mixes: [{id: 'incomplete'}]}},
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
