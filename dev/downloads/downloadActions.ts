import type {Page} from 'playwright-core';
import {scrollLibraryTo, tapControl} from '../automation/pageActions';

export async function tapDownload(page: Page, title: string): Promise<void> {
  await scrollLibraryTo(page, new RegExp(`^Download ${title}$`));
  await tapControl(page, `Download ${title}`);
}

export function waitForButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  return page.getByRole('button', {name, exact: true}).first().waitFor();
}

export async function downloadSound(page: Page, title: string): Promise<void> {
  await tapDownload(page, title);
  await waitForButton(page, `Options for ${title}, downloaded`);
}
