import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoDraft } from '../../hooks/usePhotoDraft';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { BottomSheet } from '../overlay/BottomSheet';
import { ConfirmSheet } from '../overlay/ConfirmSheet';
import { OptionSheet } from '../overlay/OptionSheet';

const SOURCE_CONTENT = {
  camera: { icon: Camera, labelKey: 'media.takePhoto' },
  gallery: { icon: Images, labelKey: 'media.choosePhoto' },
} as const;

const PROBLEM_MESSAGE_KEYS = {
  unavailable: 'media.problem.unavailable',
  too_large: 'media.problem.too_large',
  not_an_image: 'media.problem.not_an_image',
  storage_full: 'common.storageFull',
} as const;

/** The source choice and the error sheets of `draft`. `PhotoField` includes them. */
export function PhotoDraftSheets({
  draft,
}: {
  draft: PhotoDraft;
}): ReactElement {
  const { t } = useTranslation();
  const { logger, system } = useServices();
  const { problem, closeSheet } = draft;

  function openSettings(): void {
    closeSheet();
    system
      .openSettings()
      .catch(error =>
        logger.logError('Cannot open the system settings', error),
      );
  }

  if (!problem) {
    return (
      <OptionSheet
        visible={draft.isChoosingSource}
        title={t('media.addPhoto')}
        options={draft.sources.map(source => ({
          value: source,
          label: t(SOURCE_CONTENT[source].labelKey),
          icon: SOURCE_CONTENT[source].icon,
          tone: 'primary',
        }))}
        onSelect={draft.addPhoto}
        onClose={closeSheet}
      />
    );
  }
  if (problem.reason === 'denied') {
    return (
      <ConfirmSheet
        visible
        icon={problem.source === 'camera' ? CameraOff : ImageOff}
        tone="warning"
        title={t(`media.denied.${problem.source}`)}
        message={t('media.denied.message')}
        confirmLabel={t('media.denied.openSettings')}
        onConfirm={openSettings}
        onClose={closeSheet}
      />
    );
  }
  return (
    <BottomSheet
      visible
      icon={ImageOff}
      tone="danger"
      title={t('media.problem.title')}
      message={t(PROBLEM_MESSAGE_KEYS[problem.reason])}
      onClose={closeSheet}
    >
      <Button
        label={t('common.back')}
        variant="secondary"
        onPress={closeSheet}
      />
    </BottomSheet>
  );
}
