import { createFakeViews, type FakeViews } from './fake-views';
import { createHeadlessDevice, type HeadlessDevice } from './headless-device';

/** The members of `Services` that need no server. */
export interface FakeDevice extends HeadlessDevice {
  views: FakeViews;
}

export function createFakeDevice(
  languageCodes?: readonly string[],
): FakeDevice {
  return { ...createHeadlessDevice(languageCodes), views: createFakeViews() };
}
