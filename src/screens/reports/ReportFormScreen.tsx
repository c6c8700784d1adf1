import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { Button } from '../../components/Button';
import { DiscardSheet } from '../../components/form/DiscardSheet';
import { TextField } from '../../components/form/TextField';
import { ListGroup } from '../../components/ListGroup';
import { PhotoField } from '../../components/media/PhotoField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import {
  type ReportInput,
  reportInputErrorSchema,
} from '../../domain/report-input';
import { MAX_NOTE_LENGTH } from '../../domain/schemas/primitives';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDocument } from '../../hooks/useQuery';
import { useRunAction } from '../../hooks/useRunAction';
import { useToast } from '../../hooks/useToast';
import { selectIsOnline } from '../../redux/device/device-selectors';
import { saveReport } from '../../redux/reports/report-thunks';
import { spacing } from '../../themes/tokens';
import type { StackScreenProps } from '../routes';
import { CaptureTimeRow } from './CaptureTimeRow';
import { IssueKindField } from './IssueKindField';
import { useReportForm } from './useReportForm';

const TITLE_KEYS = {
  damage: 'reports.recordDamage',
  issue: 'reports.reportIssue',
  before: 'reports.kinds.before',
  after: 'reports.kinds.after',
} as const;

export function ReportFormScreen({
  navigation,
  route,
}: StackScreenProps<'ReportForm'>): ReactElement {
  const { kind, siteId, shiftId } = route.params;
  const { t } = useTranslation();
  const runAction = useRunAction();
  const showToast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const { document: site } = useDocument('sites', siteId);
  const [id] = useState(() => createUuid());
  const { form, photoDraft } = useReportForm(kind);
  const { errors, dirtyFields } = form.formState;
  const [firstPhoto] = photoDraft.photos;
  const guard = useDiscardGuard(
    firstPhoto !== undefined || dirtyFields.text === true,
  );

  function getErrorText(fieldName: keyof ReportInput): string | undefined {
    const error = errors[fieldName];
    const { data: code } = reportInputErrorSchema.safeParse(error?.message);
    return (
      error &&
      t(code ? `reports.form.errors.${code}` : 'common.errors.invalid_input')
    );
  }

  async function submitReport(input: ReportInput): Promise<void> {
    const isSaved = await runAction(saveReport({ id, siteId, shiftId }, input));
    // After repeated taps, only the first may leave the screen.
    if (isSaved && navigation.isFocused()) {
      showToast(
        t(isOnline ? 'reports.form.saved' : 'reports.form.savedOffline'),
      );
      guard.allowLeaving();
      navigation.goBack();
    }
  }

  const kindField = (
    <Controller
      control={form.control}
      name="kind"
      render={({ field }) => (
        <IssueKindField
          value={field.value}
          error={getErrorText('kind')}
          onChange={field.onChange}
        />
      )}
    />
  );

  return (
    <Screen
      title={t(TITLE_KEYS[kind])}
      subtitle={site?.name}
      contentStyle={styles.content}
      footer={
        <Button
          label={t('reports.form.submit')}
          disabled={photoDraft.isBusy}
          onPress={form.handleSubmit(submitReport)}
        />
      }
    >
      {kind === 'issue' && kindField}
      {kind === 'damage' && !firstPhoto && (
        <Notice icon={Info} message={t('reports.form.damageHint')} />
      )}
      <PhotoField draft={photoDraft} error={getErrorText('photos')} />
      {firstPhoto && kind !== 'issue' && (
        <ListGroup>
          <CaptureTimeRow takenAt={firstPhoto.takenAt} />
        </ListGroup>
      )}
      <Controller
        control={form.control}
        name="text"
        render={({ field }) => (
          <TextField
            ref={field.ref}
            label={t(
              kind === 'issue'
                ? 'reports.form.text'
                : 'reports.form.optionalText',
            )}
            placeholder={t('reports.form.textPlaceholder')}
            multiline
            maxLength={MAX_NOTE_LENGTH}
            value={field.value}
            error={getErrorText('text')}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
          />
        )}
      />
      <DiscardSheet guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
