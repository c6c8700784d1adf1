import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoDraft } from '../../hooks/usePhotoDraft';
import { FormField, type FieldProps } from '../form/FormField';
import { AddPhotoButton } from './AddPhotoButton';
import { DraftThumbnails } from './DraftThumbnails';
import { PhotoDraftSheets } from './PhotoDraftSheets';

interface PhotoFieldProps extends Partial<FieldProps> {
  draft: PhotoDraft;
}

export function PhotoField({
  draft,
  label,
  hint,
  error,
  style,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const isEveryPhotoStamped =
    draft.isStamped && !draft.sources.includes('gallery');
  return (
    <FormField
      label={label ?? t('media.photos')}
      hint={hint ?? (isEveryPhotoStamped ? t('media.stampHint') : undefined)}
      error={error}
      style={style}
    >
      <DraftThumbnails draft={draft}>
        {!draft.isFull && (
          <AddPhotoButton draft={draft} hasError={Boolean(error)} />
        )}
      </DraftThumbnails>
      <PhotoDraftSheets draft={draft} />
    </FormField>
  );
}
