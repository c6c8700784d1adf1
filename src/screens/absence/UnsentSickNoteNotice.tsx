import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { selectHasUnsentSickNote } from '../../redux/absences/absence-selectors';
import { selectCompany } from '../../redux/session/session-selectors';

export function UnsentSickNoteNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useServices();
  const showToast = useToast();
  const hasUnsentSickNote = useAppSelector(selectHasUnsentSickNote);
  const phoneNumber = useAppSelector(selectCompany)?.officePhoneNumber;

  if (!hasUnsentSickNote) {
    return null;
  }

  function callOffice(officePhoneNumber: string): void {
    system
      .openDialer(officePhoneNumber)
      .catch(() =>
        showToast(
          t('absence.unsent.dialerFailed', { phoneNumber: officePhoneNumber }),
          'danger',
        ),
      );
  }

  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      title={t('absence.unsent.title')}
      message={t('absence.unsent.message')}
      action={
        phoneNumber
          ? {
              label: t('absence.unsent.call'),
              onPress: () => callOffice(phoneNumber),
            }
          : undefined
      }
    />
  );
}
