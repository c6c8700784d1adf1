import type { Position } from '../../src/domain/working-time/position';
import type { LocationService } from '../../src/services/location/location-service';
import { Gate } from './gate';

/** In Berlin. Sites from the test factories stand here. */
export const DEFAULT_POSITION: Position = {
  lat: 52.52,
  lng: 13.405,
  accuracyMeters: 12,
};

export class FakeLocation implements LocationService {
  isPermissionGranted = true;
  /** `null` stands for no fix. */
  position: Position | null = DEFAULT_POSITION;
  permissionRequestCount = 0;
  positionRequestCount = 0;
  /** While it is closed, position requests stay pending. */
  readonly positionGate = new Gate();

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    return this.isPermissionGranted;
  }

  async getCurrentPosition(): Promise<Position | null> {
    this.positionRequestCount += 1;
    await this.positionGate.waitUntilOpen();
    return this.isPermissionGranted ? this.position : null;
  }
}
