import type { ReactElement } from 'react';
import type { PreviewApi, PreviewState } from '../preview-api';

export function SystemActivity({
  api,
  state: { liveTimer, pushes, openedMaps, dialedNumbers },
}: {
  api: PreviewApi;
  state: PreviewState;
}): ReactElement {
  const lastMap = openedMaps.at(-1);
  const lastNumber = dialedNumbers.at(-1);
  return (
    <fieldset>
      <legend>Outside the app</legend>
      {liveTimer && (
        <p>
          {liveTimer.labels.title}: {liveTimer.labels.status}
          <button onClick={() => api.emitLiveTimerEvent('toggle_break')}>
            {liveTimer.labels.breakAction}
          </button>
          <button onClick={() => api.emitLiveTimerEvent('end')}>
            {liveTimer.labels.endAction}
          </button>
        </p>
      )}
      {lastMap && <p>Map app: {lastMap.address}</p>}
      {lastNumber && <p>Dialer: {lastNumber}</p>}
      {pushes.length === 0 && <p>No push has arrived.</p>}
      {pushes.map(({ message, body }, index) => (
        <p key={index}>
          {body || message.type}
          <button onClick={() => api.openPush(message)}>Open</button>
        </p>
      ))}
    </fieldset>
  );
}
