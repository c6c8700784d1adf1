import Ban from 'lucide-react-native/icons/ban';
import Moon from 'lucide-react-native/icons/moon';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isCancelled } from '../../domain/calendar/shift-plan';
import type { Shift } from '../../domain/schemas/shift';
import { isOvernight } from '../../domain/time/berlin-time';
import { addDays } from '../../domain/time/calendar-date';
import { useFormats } from '../../hooks/useFormats';
import { Badge } from '../Badge';

/** The badges of a cancelled shift, a special cleaning and a shift across midnight, for a wrapping row. */
export function ShiftBadge({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { formatShortWeekday } = useFormats();
  if (isCancelled(shift)) {
    return <Badge tone="danger" icon={Ban} label={t('today.cancelled')} />;
  }
  return (
    <>
      {shift.isSpecialCleaning && (
        <Badge
          tone="special"
          icon={Sparkles}
          label={t('today.specialCleaning')}
        />
      )}
      {isOvernight(shift) && (
        <Badge
          icon={Moon}
          label={t('today.untilWeekday', {
            weekday: formatShortWeekday(addDays(shift.date, 1)),
          })}
        />
      )}
    </>
  );
}
