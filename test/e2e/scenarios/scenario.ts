import type { Page } from '@playwright/test';

import type { SampleName } from './samples';

/** One state of the app, and the steps that a user takes to reach it. */
export interface Scenario {
  /** Unique and kebab-case. It is the test title and the prefix of the screenshot file names. */
  name: string;
  /** The backup that is restored first. Without one, the app starts as a fresh install. */
  sampleName?: SampleName;
  path: string;
  /** Runs after `path` has opened. */
  performSteps?: (page: Page) => Promise<void>;
  /** Text that is visible once the state is reached. */
  expectedText: string | RegExp;
  /** True when the state moves content past a side of the screen by design. */
  allowsHorizontalOverflow?: boolean;
}
