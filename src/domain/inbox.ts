import type { DocumentTypes } from './collections';

export type InboxCollection = 'timeEntries' | 'absences' | 'orders' | 'reports';
export type InboxRecord = DocumentTypes[InboxCollection];

export function getInboxCollection(record: InboxRecord): InboxCollection {
  if ('clockIn' in record) {
    return 'timeEntries';
  }
  if ('from' in record) {
    return 'absences';
  }
  return 'lines' in record ? 'orders' : 'reports';
}

export const INBOX_NAMES = ['times', 'absences', 'orders', 'reports'] as const;
export type InboxName = (typeof INBOX_NAMES)[number];

/** The sections of each inbox, in the order of display. */
export const INBOX_SECTIONS = {
  times: ['runningEntries', 'pendingEntries', 'flaggedEntries'],
  absences: ['sickNotes', 'leaveRequests'],
  orders: ['sentOrders', 'approvedOrders'],
  reports: ['openReports', 'seenReports'],
} as const satisfies Record<InboxName, readonly string[]>;
export type SectionName = (typeof INBOX_SECTIONS)[InboxName][number];

/** Approved orders and seen reports are already decided, so no count includes them. */
export function isCountedSection(name: SectionName): boolean {
  return name !== 'approvedOrders' && name !== 'seenReports';
}

export const COUNTED_SECTION_NAMES: readonly SectionName[] =
  INBOX_NAMES.flatMap(inbox => INBOX_SECTIONS[inbox]).filter(isCountedSection);
