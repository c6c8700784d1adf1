import { useMemo, useState } from 'react';
import {
  COUNTED_SECTION_NAMES,
  INBOX_SECTIONS,
  type InboxName,
  type SectionName,
} from '../../domain/inbox';
import { useAccount } from '../../hooks/useAccount';
import {
  type SectionNumbers,
  useInboxSections,
} from '../../hooks/useInboxSections';
import { useQueryStatus } from '../../hooks/useQuery';
import type { QueryStatus } from '../../redux/cache/cache-selectors';
import { getSectionQuery } from '../../redux/office/inbox-queries';
import {
  countOpenRecords,
  type InboxSection,
} from '../../redux/office/inbox-sections';
import { type InboxRow, listInboxRows } from './inbox-rows';

interface Inbox {
  rows: InboxRow[];
  /** The status of the first pages. */
  status: QueryStatus;
  getCount(inboxName: InboxName): number;
  loadNextPage(sectionName: SectionName): void;
}

/** Returns the rows of the inbox `selectedName`, and the counts of all inboxes. */
export function useInbox(selectedName: InboxName): Inbox {
  const { companyId } = useAccount();
  const [pageCounts, setPageCounts] = useState<SectionNumbers>({});
  const sectionNames = useMemo(
    () => [
      ...new Set([...COUNTED_SECTION_NAMES, ...INBOX_SECTIONS[selectedName]]),
    ],
    [selectedName],
  );
  const sections = useInboxSections(sectionNames, pageCounts);
  const status = useQueryStatus(
    INBOX_SECTIONS[selectedName].map(name => getSectionQuery(companyId, name)),
  );

  function listSections(inboxName: InboxName): InboxSection[] {
    return INBOX_SECTIONS[inboxName].flatMap(name =>
      sections.filter(section => section.name === name),
    );
  }

  return {
    rows: listInboxRows(listSections(selectedName)),
    status,
    getCount: inboxName => countOpenRecords(listSections(inboxName)),
    loadNextPage: name =>
      setPageCounts({ ...pageCounts, [name]: (pageCounts[name] ?? 1) + 1 }),
  };
}
