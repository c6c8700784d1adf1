import type { ReactElement } from 'react';
import {
  getBerlinDate,
  getBerlinTimeOfDay,
} from '../../../src/domain/time/berlin-time';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { SITES } from '../../demo/content/sites';
import { DEFAULT_POSITION } from '../../fakes/fake-location';
import type { PreviewApi, PreviewState } from '../preview-api';
import type { PreviewSettings } from '../preview-settings';
import { Choice } from './Choice';

const PERMISSIONS = { Granted: true, Denied: false };
const CLOCK_STEPS_MS = {
  '+6 min': 6 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+1 day': DAY_MS,
};
const POSITIONS: Record<string, PreviewSettings['position']> = {
  ...Object.fromEntries(
    Object.values(SITES).map(({ name, lat, lng }) => [
      name,
      lat === null || lng === null ? null : { lat, lng, accuracyMeters: 12 },
    ]),
  ),
  'Far from every site': DEFAULT_POSITION,
  'No fix': null,
};

export function DeviceControls({
  api,
  state: { now, settings },
}: {
  api: PreviewApi;
  state: PreviewState;
}): ReactElement {
  function renderSetting<Key extends keyof PreviewSettings>(
    label: string,
    key: Key,
    options: Record<string, PreviewSettings[Key]>,
  ): ReactElement {
    return (
      <Choice
        label={label}
        value={settings[key]}
        options={options}
        onChange={value => api.updateSettings({ [key]: value })}
      />
    );
  }

  return (
    <>
      <fieldset>
        <legend>Network</legend>
        {renderSetting('Connection', 'networkMode', {
          Online: 'online',
          Offline: 'offline',
          Stalled: 'stalled',
          'Responses lost': 'drop_responses',
        })}
        {renderSetting('Added latency', 'latencyMs', {
          None: 0,
          '150 ms': 150,
          '1 s': 1000,
        })}
        {renderSetting('Photos and PDFs', 'isMediaStalled', {
          Transferred: false,
          Stalled: true,
        })}
      </fieldset>
      <fieldset>
        <legend>
          Time: {getBerlinDate(now)} {getBerlinTimeOfDay(now)}
        </legend>
        <p>
          {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
            <button key={label} onClick={() => api.advanceClock(durationMs)}>
              {label}
            </button>
          ))}
          <button onClick={() => api.updateSettings({ clockOffsetMs: 0 })}>
            Real time
          </button>
        </p>
      </fieldset>
      <fieldset>
        <legend>Device</legend>
        {renderSetting('App', 'isForeground', {
          Foreground: true,
          Background: false,
        })}
        {renderSetting('Position', 'position', POSITIONS)}
        {renderSetting('Location access', 'isLocationGranted', PERMISSIONS)}
        {renderSetting('Camera', 'cameraStatus', {
          'Takes a photo': 'picked',
          Cancelled: 'cancelled',
          Denied: 'denied',
          Unavailable: 'unavailable',
        })}
        {renderSetting('Biometric', 'biometricType', {
          None: null,
          Face: 'face',
          Fingerprint: 'fingerprint',
        })}
        {renderSetting('Biometric check', 'isUserRecognized', {
          Succeeds: true,
          Fails: false,
        })}
        {renderSetting('Notifications', 'isPushGranted', PERMISSIONS)}
        {renderSetting('Storage', 'isDiskFull', { Free: false, Full: true })}
      </fieldset>
    </>
  );
}
