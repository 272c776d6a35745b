import type { Locator, Page } from 'playwright-core';
import type { TFunction } from 'i18next';

export interface SceneContext {
  page: Page;
  /** Returns interface text in the language of the variant. */
  t: TFunction;
  /** Returns the visible control with this screen-reader label. */
  getControl(label: string): Locator;
}

/** One state of one screen. */
export interface Scene {
  name: string;
  path: string;
  /** Values for the dev entry's switches. The default is sample data and a fake API that succeeds. */
  switches?: Record<string, string>;
  settings?: Record<string, unknown>;
  /** Takes the loaded screen to the state. */
  prepare?(context: SceneContext): Promise<unknown>;
}
