import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { getUserPhotoKey } from '../../domain/media-keys';
import {
  type ReportFormValues,
  type ReportInput,
  reportInputSchema,
} from '../../domain/report-input';
import { MAX_REPORT_PHOTO_COUNT } from '../../domain/schemas/report';
import { useAccount } from '../../hooks/useAccount';
import { type PhotoDraft, usePhotoDraft } from '../../hooks/usePhotoDraft';
import type { StackParamList } from '../routes';

interface ReportForm {
  form: UseFormReturn<ReportFormValues, unknown, ReportInput>;
  photoDraft: PhotoDraft;
}

/** Keeps the form's `photos` equal to those of the draft. Only an issue may use the gallery. */
export function useReportForm(
  kind: StackParamList['ReportForm']['kind'],
): ReportForm {
  const account = useAccount();
  const isIssue = kind === 'issue';
  const form = useForm({
    resolver: zodResolver(reportInputSchema),
    defaultValues: { kind: isIssue ? null : kind, text: '', photos: [] },
  });
  const photoDraft = usePhotoDraft({
    sources: isIssue ? ['camera', 'gallery'] : ['camera'],
    maxCount: MAX_REPORT_PHOTO_COUNT,
    isStamped: true,
    createKey: fileName => getUserPhotoKey(account, fileName),
    opensCameraOnMount: !isIssue,
  });
  const { setValue, trigger } = form;
  const { isSubmitted } = form.formState;
  const { photos } = photoDraft;

  useEffect(() => {
    setValue('photos', [...photos]);
    if (isSubmitted) {
      // A photo also decides whether `text` is required, so every field is validated.
      void trigger();
    }
  }, [isSubmitted, photos, setValue, trigger]);

  return { form, photoDraft };
}
