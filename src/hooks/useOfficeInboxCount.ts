import { COUNTED_SECTION_NAMES, type SectionName } from '../domain/inbox';
import { countOpenRecords } from '../redux/office/inbox-sections';
import { useAccount } from './useAccount';
import { useInboxSections } from './useInboxSections';

const NO_SECTION_NAMES: readonly SectionName[] = [];

/** Counts the records that wait for the office. For an employee it queries nothing and returns 0. */
export function useOfficeInboxCount(): number {
  const isOffice = useAccount().role === 'office';
  return countOpenRecords(
    useInboxSections(isOffice ? COUNTED_SECTION_NAMES : NO_SECTION_NAMES),
  );
}
