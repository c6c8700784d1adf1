import { type ReactElement, useEffect, useState } from 'react';
import { getBerlinTimeOfDay } from '../../../src/domain/time/berlin-time';
import { SECOND_MS } from '../../../src/domain/time/units';
import type { Clock } from '../../../src/services/clock/clock';

function createTimeMask(timeOfDay: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="60" height="20"><text y="15" font-family="sans-serif" font-size="15" font-weight="bold">${timeOfDay}</text></svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
}

/** Shows what covers the safe-area insets on a phone. */
export function SystemBars({ clock }: { clock: Clock }): ReactElement {
  const [timeOfDay, setTimeOfDay] = useState(() =>
    getBerlinTimeOfDay(clock.getNow()),
  );
  useEffect(() => {
    const timer = setInterval(
      () => setTimeOfDay(getBerlinTimeOfDay(clock.getNow())),
      SECOND_MS / 4,
    );
    return () => clearInterval(timer);
  }, [clock]);

  return (
    <div className="system-bars">
      <div className="time" style={{ maskImage: createTimeMask(timeOfDay) }} />
      <div className="battery" />
      <div className="home-indicator" />
    </div>
  );
}
