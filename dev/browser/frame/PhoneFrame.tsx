import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { PreviewApi, PreviewState } from '../preview-api';
import { Choice } from './Choice';
import { DeviceControls } from './DeviceControls';
import { SystemActivity } from './SystemActivity';

const STATE_POLL_INTERVAL_MS = 300;
const SCREEN_SIZES = {
  '390 × 844': { width: 390, height: 844 },
  '320 × 568': { width: 320, height: 568 },
  '430 × 932': { width: 430, height: 932 },
};

export function PhoneFrame(): ReactElement {
  const iframe = useRef<HTMLIFrameElement>(null);
  const [size, setSize] = useState(SCREEN_SIZES['390 × 844']);
  const [colorScheme, setColorScheme] = useState('light');
  const [device, setDevice] = useState<{
    api: PreviewApi;
    state: PreviewState;
  }>();

  useEffect(() => {
    const timer = setInterval(async () => {
      const api = iframe.current?.contentWindow?.preview;
      setDevice(api && { api, state: await api.getState() });
    }, STATE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function restartApp(): void {
    iframe.current?.contentWindow?.location.reload();
  }

  function eraseDevice(): void {
    localStorage.clear();
    indexedDB.deleteDatabase('keyval-store');
    restartApp();
  }

  const isInBackground = device?.state.settings.isForeground === false;
  return (
    <main>
      <div className="phone" inert={isInBackground}>
        <iframe
          ref={iframe}
          title="Glanzzeit"
          src="?frame=off"
          style={{ ...size, colorScheme }}
        />
      </div>
      <aside>
        <fieldset>
          <legend>Phone</legend>
          <Choice
            label="Screen"
            value={size}
            options={SCREEN_SIZES}
            onChange={setSize}
          />
          <Choice
            label="Appearance"
            value={colorScheme}
            options={{ Light: 'light', Dark: 'dark' }}
            onChange={setColorScheme}
          />
          <p>
            <button onClick={restartApp}>Restart app</button>
            <button onClick={eraseDevice}>Erase phone</button>
          </p>
        </fieldset>
        {device && <DeviceControls {...device} />}
        {device && <SystemActivity {...device} />}
      </aside>
    </main>
  );
}
