import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface LoadStateProps {
  /** `offline` means that nothing is cached; cached data counts as `loaded`. */
  status: 'loading' | 'loaded' | 'offline' | 'error';
  onRetry(): void;
  size?: 'regular' | 'compact';
  children?: ReactNode;
}

export function LoadState({
  status,
  onRetry,
  size,
  children,
}: LoadStateProps): ReactElement {
  const { t } = useTranslation();

  if (status === 'loaded') {
    return <>{children}</>;
  }
  if (status === 'loading') {
    return <Skeleton cardCount={size === 'compact' ? 1 : 3} />;
  }
  return (
    <EmptyState
      illustration={status}
      size={size}
      title={t(`common.${status}.title`)}
      message={t(`common.${status}.message`)}
      action={{ label: t('common.retry'), icon: RotateCw, onPress: onRetry }}
    />
  );
}
