import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import { getMonth } from '../../domain/time/calendar-date';
import { useRefresh } from '../../hooks/useRefresh';
import type { StackScreenProps } from '../routes';
import { ManualEntryForm } from './ManualEntryForm';
import { useInitialValues } from './useInitialValues';

export function ManualEntryScreen({
  navigation,
  route: { params = {} },
}: StackScreenProps<'ManualEntry'>): ReactElement {
  const { t } = useTranslation();
  const { onRefresh } = useRefresh();
  const { initialValues, status } = useInitialValues(params);
  const title = t(
    params.replacesEntryId ? 'timesheet.correct' : 'timesheet.addTime',
  );

  // The timesheet turns to the month of the new entry, so that the user sees it.
  function leaveScreen(savedDate: string): void {
    if (navigation.getState().routes.at(-2)?.name === 'Timesheet') {
      navigation.popTo(
        'Timesheet',
        { month: getMonth(savedDate) },
        { merge: true },
      );
    } else {
      navigation.goBack();
    }
  }

  if (!initialValues) {
    return (
      <Screen title={title}>
        <LoadState status={status} onRetry={onRefresh} />
      </Screen>
    );
  }
  return (
    <ManualEntryForm
      title={title}
      params={params}
      initialValues={initialValues}
      onSaved={leaveScreen}
    />
  );
}
