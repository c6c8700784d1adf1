import type { Report } from '../../domain/schemas/report';
import { useAccount } from '../../hooks/useAccount';
import { useQuery } from '../../hooks/useQuery';
import { getShiftReportsQuery } from '../../redux/reports/report-queries';

/** The reports of a shift, the latest first. */
export function useShiftReports(shiftId: string): Report[] {
  const { documents } = useQuery(getShiftReportsQuery(useAccount(), shiftId));
  return [...documents].sort((left, right) => right.takenAt - left.takenAt);
}
