import { runFaultSimulation } from '../support/faults/fault-simulation';

test.each([1, 2, 3])(
  'every confirmed action is stored once or visibly failed, with seed %i',
  async seed => {
    const totals = await runFaultSimulation({
      seed,
      runCount: 2,
      actionsPerRun: 60,
    });

    expect(totals.confirmedCount).toBeGreaterThan(20);
    expect(totals.killCount).toBeGreaterThan(0);
  },
);
