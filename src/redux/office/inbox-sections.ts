import {
  type InboxRecord,
  isCountedSection,
  type SectionName,
} from '../../domain/inbox';
import {
  isRunningTooLong,
  listVisibleFlags,
} from '../../domain/working-time/entry-review';

/** The loaded pages of one section. */
export interface LoadedSection {
  name: SectionName;
  documents: readonly InboxRecord[];
  limit: number | undefined;
}

export interface InboxSection {
  name: SectionName;
  records: InboxRecord[];
  /** Includes the records after the loaded pages, once the server has counted them. */
  count: number;
  hasMore: boolean;
}

function isListed(
  name: SectionName,
  record: InboxRecord,
  now: number,
): boolean {
  if (!('clockIn' in record) || name === 'pendingEntries') {
    return true;
  }
  // A flagged entry that runs too long appears once, under `runningEntries`.
  return isRunningTooLong(record, now)
    ? name === 'runningEntries'
    : name === 'flaggedEntries' && listVisibleFlags(record, now).length > 0;
}

/** Whether records of the section can follow its loaded pages. */
export function isSectionTruncated(
  { name, documents, limit }: LoadedSection,
  now: number,
): boolean {
  return (
    documents.length === limit &&
    (name !== 'runningEntries' ||
      documents.every(record => isListed(name, record, now)))
  );
}

/** `serverCount` is `undefined` while the server has not answered. */
export function buildInboxSection(
  section: LoadedSection,
  serverCount: number | undefined,
  now: number,
): InboxSection {
  const { name, documents } = section;
  const records = documents.filter(record => isListed(name, record, now));
  const isTruncated = isSectionTruncated(section, now);
  const unloadedCount = isTruncated
    ? Math.max(0, (serverCount ?? 0) - documents.length)
    : 0;
  return {
    name,
    records,
    count: records.length + unloadedCount,
    hasMore: isTruncated && (serverCount === undefined || unloadedCount > 0),
  };
}

/** Counts the records that wait for the office. */
export function countOpenRecords(sections: readonly InboxSection[]): number {
  return sections
    .filter(({ name }) => isCountedSection(name))
    .reduce((sum, { count }) => sum + count, 0);
}
