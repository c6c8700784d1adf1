import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { AppText } from '../../components/AppText';
import { SectionTitle } from '../../components/SectionTitle';
import type { TimeEntryRecord } from '../../domain/schemas/time-entry';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormats } from '../../hooks/useFormats';
import type { RootState } from '../../redux/types';

function selectUnsentEntries({ queue }: RootState): TimeEntryRecord[] {
  return queue.records.flatMap(({ write }) =>
    write.collection === 'timeEntries' && write.record.status !== 'replaced'
      ? [write.record]
      : [],
  );
}

/** A deactivated user can no longer send these entries, and must be able to read them out. */
export function UnsentTimes(): ReactElement | null {
  const { t } = useTranslation();
  const { formatMinutes, formatShortDate, formatTime, formatTimeRange } =
    useFormats();
  const entries = useAppSelector(selectUnsentEntries, shallowEqual);
  const sites = useAppSelector(state => state.cache.documents.sites);

  function formatPeriod(start: number, end: number | null): string {
    return end === null
      ? t('auth.unsent.since', { time: formatTime(start) })
      : formatTimeRange({ start, end });
  }

  function describeEntry({
    siteId,
    breaks,
    breakMinutes,
  }: TimeEntryRecord): string {
    const breakTexts = breakMinutes
      ? [formatMinutes(breakMinutes)]
      : breaks.map(({ start, end }) => formatPeriod(start, end));
    return [
      siteId && sites[siteId]?.name,
      ...breakTexts.map(period => t('auth.unsent.break', { period })),
    ]
      .filter(Boolean)
      .join('\n');
  }

  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('auth.unsent.title')} />
      <ListGroup>
        {entries.map(entry => (
          <ListRow
            key={entry.id}
            title={formatPeriod(entry.clockIn, entry.clockOut)}
            titleWeight="bold"
            value={formatShortDate(entry.date)}
            subtitle={describeEntry(entry)}
          />
        ))}
      </ListGroup>
      <AppText variant="secondary" color="textMuted">
        {t('auth.unsent.hint')}
      </AppText>
    </>
  );
}
