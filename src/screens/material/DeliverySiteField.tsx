import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '../../components/AppPressable';
import { FormField } from '../../components/form/FormField';
import { SelectBox } from '../../components/form/SelectBox';
import { OptionSheet } from '../../components/overlay/OptionSheet';
import type { Site } from '../../domain/schemas/site';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { draftSiteChosen } from '../../redux/orders/order-draft-slice';

interface DeliverySiteFieldProps {
  sites: readonly Site[];
  selectedSite: Site | undefined;
  error?: string;
}

export function DeliverySiteField({
  sites,
  selectedSite,
  error,
}: DeliverySiteFieldProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('material.review.site');
  const text = selectedSite?.name ?? t('common.choose');

  return (
    <FormField label={label} hint={selectedSite?.address} error={error}>
      <AppPressable
        aria-label={`${label}, ${text}`}
        onPress={() => setIsSheetOpen(true)}
      >
        <SelectBox
          text={text}
          icon={MapPin}
          isMuted={!selectedSite}
          hasError={Boolean(error)}
        />
      </AppPressable>
      <OptionSheet
        visible={isSheetOpen}
        title={label}
        options={sites.map(({ id, name, address }) => ({
          value: id,
          label: name,
          description: address,
        }))}
        selectedValue={selectedSite?.id ?? null}
        onSelect={siteId => dispatch(draftSiteChosen(siteId))}
        onClose={() => setIsSheetOpen(false)}
      />
    </FormField>
  );
}
