import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shift } from '../../domain/schemas/shift';
import { useToday } from '../../hooks/useToday';
import { Notice } from '../Notice';

export function ImportantNote({
  shift,
}: {
  shift: Shift | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  if (!shift?.importantNote) {
    return null;
  }
  const title = t(
    shift.date === today ? 'today.importantToday' : 'today.important',
  );
  return (
    <Notice
      tone="warning"
      icon={Megaphone}
      title={title}
      message={shift.importantNote}
    />
  );
}
