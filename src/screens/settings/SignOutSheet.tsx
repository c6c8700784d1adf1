import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/overlay/ConfirmSheet';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRunAction } from '../../hooks/useRunAction';
import { selectRunningEntry } from '../../redux/clock/clock-selectors';
import {
  selectFailedCount,
  selectWaitingCount,
} from '../../redux/queue/queue-selectors';
import { signOut } from '../../redux/session/session-thunks';

interface SignOutSheetProps {
  visible: boolean;
  onClose(): void;
}

export function SignOutSheet(sheetProps: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const hasRunningEntry = useAppSelector(
    state => selectRunningEntry(state) !== undefined,
  );
  const unsentCount = useAppSelector(
    state => selectWaitingCount(state) + selectFailedCount(state),
  );

  async function confirmSignOut(): Promise<void> {
    setIsSigningOut(true);
    await runAction(signOut());
    setIsSigningOut(false);
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      destructive
      icon={LogOut}
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirmLabel={t('settings.signOut.action')}
      loading={isSigningOut}
      onConfirm={confirmSignOut}
    >
      {hasRunningEntry && (
        <Notice
          tone="warning"
          icon={Timer}
          message={t('settings.signOut.running')}
        />
      )}
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          icon={CloudOff}
          message={t('settings.signOut.unsent', { count: unsentCount })}
        />
      )}
    </ConfirmSheet>
  );
}
