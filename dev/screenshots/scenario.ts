import type { Firestore } from 'firebase-admin/firestore';
import type { TFunction } from 'i18next';
import type { PersonKey } from '../demo/content/people';
import type { DemoCompany } from '../demo/seed-demo-company';
import type { PreviewPage } from '../playwright/preview-page';

/**
 * What a file in `scenarios/` receives in its exported function `runScenario`. The function runs
 * once for each variant, on a new phone that shows the sign-in screen.
 */
export interface ScenarioContext {
  /** Presses, fills and scrolls, and controls network, time and push. `app.page` is Playwright's page. */
  app: PreviewPage;
  /** Translates into the variant's language. */
  t: TFunction;
  /** The device time at the start: 06:02 of today in Berlin. */
  now: number;
  /** Bypasses the rules, for states that the demo company lacks. */
  firestore: Firestore;
  /** Seeds this run's own copy of the demo company on the first call. */
  getDemoCompany(): Promise<DemoCompany>;
  /** Signs in and waits for the tabs. A second call erases the phone first. */
  signIn(person: PersonKey): Promise<void>;
  /** Signs in to a company without data, for the empty states. */
  signInToEmptyCompany(person: 'elif' | 'sabine'): Promise<void>;
  /** Waits until the screen stands still, and saves it. */
  capture(name: string): Promise<void>;
}
