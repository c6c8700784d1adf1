import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { getPlannedMinutes } from '../../domain/calendar/shift-plan';
import type { CoverRequest } from '../../domain/schemas/cover-request';
import { isOvernight } from '../../domain/time/berlin-time';
import { addDays, countDaysBetween } from '../../domain/time/calendar-date';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';

export function CoverShiftDetails({
  request,
}: {
  request: CoverRequest;
}): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const { date } = request;
  const dayAndMonth = formats.formatDayAndMonth(date);
  const hasRelativeName = Math.abs(countDaysBetween(today, date)) <= 1;
  const hours = formats.formatHours(getPlannedMinutes(request));
  const endDay = t('today.untilWeekday', {
    weekday: formats.formatShortWeekday(addDays(date, 1)),
  });

  return (
    <ListGroup>
      <ListRow
        icon={CalendarDays}
        titleWeight="bold"
        title={
          hasRelativeName
            ? `${formats.formatRelativeDay(date, today)}, ${dayAndMonth}`
            : dayAndMonth
        }
        subtitle={formats.formatLongWeekday(date)}
      />
      <ListRow
        icon={Clock}
        titleWeight="bold"
        title={formats.formatTimeRange(request)}
        subtitle={isOvernight(request) ? `${hours} · ${endDay}` : hours}
      />
      <ListRow
        icon={MapPin}
        titleWeight="bold"
        title={request.siteName}
        subtitle={request.siteAddress}
      />
      {request.isSpecialCleaning && (
        <ListRow
          icon={Sparkles}
          tone="special"
          titleWeight="bold"
          title={t('today.specialCleaning')}
        />
      )}
    </ListGroup>
  );
}
