import type {Page} from 'playwright-core';
import {openTab} from '../automation/pageActions';
import type {Scenario} from '../automation/Scenario';

/** `scenario` with the Focus tab opened before its own steps. */
export function createFocusScenario(scenario: Scenario): Scenario {
  return {
    ...scenario,
    async act(page: Page) {
      await openTab(page, 'Focus');
      await scenario.act?.(page);
    },
  };
}

/** Epoch milliseconds of a Berlin time such as "09:41" on the scenarios' default day. */
export function parseScenarioTime(time: string): number {
  return Date.parse(`2027-01-11T${time}:00+01:00`);
}
