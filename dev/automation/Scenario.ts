import type {Page} from 'playwright-core';

/** A named state of the preview, for screenshots, end-to-end tests and the benchmark. */
export interface Scenario {
  name: string;
  /** The phone's time at launch, with an offset. The zone is Europe/Berlin. */
  time?: string;
  /** Stored fields by slice name. */
  storedState?: Record<string, object>;
  /** Values by `PreviewSetting` name. */
  previewSettings?: Record<string, unknown>;
  /** The user's steps after launch. */
  act?(page: Page): Promise<void>;
}
