import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOnline } from '../../redux/device/device-selectors';
import {
  selectFailedCount,
  selectWaitingCount,
} from '../../redux/queue/queue-selectors';
import { sessionChanged } from '../../redux/session/session-slice';

/** A normal send ends within this time, and must not move the buttons below the banner. */
const ONLINE_BANNER_DELAY_MS = 2000;

function useHasLasted(isActive: boolean, durationMs: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (isActive) {
      const timeout = setTimeout(() => setHasLasted(true), durationMs);
      return () => {
        clearTimeout(timeout);
        setHasLasted(false);
      };
    }
  }, [durationMs, isActive]);
  return hasLasted;
}

export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const waitingCount = useAppSelector(selectWaitingCount);
  const failedCount = useAppSelector(selectFailedCount);
  const isOnline = useAppSelector(selectIsOnline);
  const isExpired = useAppSelector(state => state.session.isExpired);
  const isDelayed = useHasLasted(waitingCount > 0, ONLINE_BANNER_DELAY_MS);

  function openQueue(): void {
    navigation.navigate('SendQueue');
  }

  return (
    <>
      {isExpired && (
        <Notice
          tone="warning"
          icon={KeyRound}
          title={t('common.errors.session_expired')}
          onPress={() => dispatch(sessionChanged({ isSignInPostponed: false }))}
        />
      )}
      {failedCount > 0 && (
        <Notice
          tone="danger"
          icon={CircleAlert}
          title={t('sync.failedCount', { count: failedCount })}
          onPress={openQueue}
        />
      )}
      {waitingCount > 0 && (isDelayed || !isOnline) && (
        <Notice
          icon={isOnline ? CloudUpload : CloudOff}
          title={t('sync.waitingCount', { count: waitingCount })}
          onPress={openQueue}
        />
      )}
    </>
  );
}
