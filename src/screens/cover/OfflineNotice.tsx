import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOnline } from '../../redux/device/device-selectors';

/** Shows `message` while the device has no connection. */
export function OfflineNotice({ message }: { message: string }): ReactNode {
  const isOnline = useAppSelector(selectIsOnline);
  return (
    !isOnline && <Notice tone="warning" icon={CloudOff} message={message} />
  );
}
