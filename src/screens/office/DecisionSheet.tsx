import { zodResolver } from '@hookform/resolvers/zod';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { BottomSheet } from '../../components/overlay/BottomSheet';
import {
  createDecisionSchema,
  type DecisionFields,
  getAmendedTimes,
  getTimeFields,
} from '../../domain/decision-input';
import { getInboxCollection, type InboxRecord } from '../../domain/inbox';
import { useFormats } from '../../hooks/useFormats';
import { useDocument } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import type { Formats } from '../../i18n/formats';
import { AmendedTimeFields } from './AmendedTimeFields';
import { translateDecisionError } from './decision-errors';
import type { DecisionRequest } from './decision-request';
import { useDecideRecord } from './useDecideRecord';

interface DecisionSheetProps extends DecisionRequest {
  visible: boolean;
  onClose(): void;
}

/** The date that the record's card shows, which the sheet covers. */
function formatRecordDate(record: InboxRecord, formats: Formats): string {
  if ('clockIn' in record) {
    return formats.formatShortDate(record.date);
  }
  if ('from' in record) {
    return formats.formatDateRange(record);
  }
  return formats.formatDateTime(
    'lines' in record ? record.createdAt : record.takenAt,
  );
}

export function DecisionSheet({
  record,
  decision,
  visible,
  onClose,
}: DecisionSheetProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { clock } = useServices();
  const { document: owner } = useDocument('users', record.userId);
  const { document: latestRecord } = useDocument(
    getInboxCollection(record),
    visible ? record.id : null,
  );
  const { decideRecord } = useDecideRecord(record);
  const isRejection = decision === 'rejected';
  const entry = !isRejection && 'clockIn' in record ? record : null;
  const {
    control,
    handleSubmit,
    formState: { isSubmitting },
  } = useForm<DecisionFields>({
    resolver: zodResolver(
      createDecisionSchema(decision, entry?.date ?? null, () => clock.getNow()),
    ),
    defaultValues: { comment: '', times: entry && getTimeFields(entry) },
  });
  const actionLabel = t(
    isRejection ? 'office.actions.reject' : 'office.actions.approve',
  );
  // The listener can report this sheet's own decision before the call returns.
  const isAlreadyDecided =
    latestRecord !== undefined &&
    latestRecord.status !== record.status &&
    !isSubmitting;

  const submitDecision = handleSubmit(async ({ comment, times }) => {
    const amendedTimes = entry && times && getAmendedTimes(entry, times);
    if (await decideRecord({ decision, comment, amendedTimes })) {
      onClose();
    }
  });

  return (
    <BottomSheet
      visible={visible}
      title={actionLabel}
      message={[owner?.displayName, formatRecordDate(record, formats)]
        .filter(Boolean)
        .join(' · ')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label={t(isAlreadyDecided ? 'common.back' : 'common.cancel')}
            variant="secondary"
            onPress={onClose}
          />
          <Button
            label={actionLabel}
            variant={isRejection ? 'danger' : 'primary'}
            disabled={isAlreadyDecided}
            loading={isSubmitting}
            onPress={submitDecision}
          />
        </ButtonRow>
      }
    >
      {isAlreadyDecided && (
        <Notice
          tone="warning"
          icon={Info}
          message={t('common.errors.already_decided')}
        />
      )}
      {entry && <AmendedTimeFields control={control} />}
      <Controller
        control={control}
        name="comment"
        render={({ field, fieldState }) => (
          <TextField
            label={t(
              isRejection
                ? 'office.decision.comment'
                : 'office.decision.optionalComment',
            )}
            hint={
              owner &&
              t('office.decision.commentHint', { name: owner.displayName })
            }
            multiline
            autoFocus={!entry}
            value={field.value}
            onChangeText={field.onChange}
            error={translateDecisionError(fieldState.error, t)}
          />
        )}
      />
    </BottomSheet>
  );
}
