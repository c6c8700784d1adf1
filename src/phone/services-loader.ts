import { getAppStore } from '../redux/store';
import type { Services } from '../services/services';

/**
 * Returns a function that gives the root component and the background tasks the same services, with
 * their store loaded. After a rejection of `createServices`, the next call tries again.
 */
export function createServicesLoader(
  createServices: () => Promise<Services>,
): () => Promise<Services> {
  let creation: Promise<Services> | null = null;
  return async () => {
    creation ??= createServices().catch(error => {
      creation = null;
      throw error;
    });
    const services = await creation;
    await getAppStore(services).ready;
    return services;
  };
}
