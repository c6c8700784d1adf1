import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { MapDestination } from '../../services/system/system-service';
import type { ButtonVariant } from '../button-variants';
import { IconButton } from '../IconButton';

export function MapButton({
  site,
  variant,
}: {
  site: MapDestination;
  variant?: ButtonVariant;
}): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const showToast = useToast();

  function openMap(): void {
    const { address, lat, lng } = site;
    system
      .openMap({ address, lat, lng })
      .catch(() => showToast(t('today.noMapApp'), 'danger'));
  }

  return (
    <IconButton
      icon={Navigation}
      label={t('today.openMap')}
      variant={variant}
      onPress={openMap}
    />
  );
}
