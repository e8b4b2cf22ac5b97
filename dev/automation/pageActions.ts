import type {Page} from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];

/** Taps the app's topmost control with this name. A string must match whole. */
export async function tapControl(
  page: Page,
  name: string | RegExp,
  role: Role = 'button',
): Promise<void> {
  await page
    .locator('body')
    .getByRole(role, {name, exact: true})
    .last()
    .click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return tapControl(page, name, 'tab');
}

/** Works at phone size too, where the panel is hidden. `group` is a `SettingPicker` label. */
export async function clickPanelButton(
  page: Page,
  title: string,
  group?: string,
): Promise<void> {
  const scope = page.locator(
    group ? `#panel [aria-label="${group}"]` : '#panel',
  );
  await scope.getByText(title, {exact: true}).dispatchEvent('click');
}

/** Scrolls the Library until the row or tile with this name is mounted and on screen. */
export async function scrollLibraryTo(page: Page, name: RegExp): Promise<void> {
  const row = page.locator('body').getByRole('button', {name}).first();
  for (let step = 0; step < 100 && (await row.count()) === 0; step++) {
    await page
      .getByTestId('Library list')
      .evaluate(list => list.scrollBy(0, 400));
    await page.waitForTimeout(100);
  }
  await row.scrollIntoViewIfNeeded();
}
