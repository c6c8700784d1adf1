import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { WrapRow } from '../../components/WrapRow';
import { listPreselectedUserIds } from '../../domain/dispatch/availability';
import { MAX_COVER_RECIPIENT_COUNT } from '../../domain/schemas/cover-request';
import { useCallFunction } from '../../hooks/useCallFunction';
import { useToast } from '../../hooks/useToast';
import type { StackScreenProps } from '../routes';
import { CandidateList } from './CandidateList';
import { type LoadedShiftProps, ShiftLoader } from './ShiftLoader';
import { useCandidates } from './useCandidates';

function CoverRequestForm({ shift }: LoadedShiftProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { call, isPending } = useCallFunction('createCoverRequest');
  const { candidates, status } = useCandidates(shift);
  // One id for all attempts, so that repeating a call whose answer was lost succeeds.
  const [coverRequestId] = useState(() => createUuid());
  // `null` follows the preselection, which changes as the plan loads.
  const [chosenIds, setChosenIds] = useState<readonly string[] | null>(null);

  const selectedIds = new Set(chosenIds ?? listPreselectedUserIds(candidates));
  const recipientIds = candidates
    .filter(
      ({ user, availability }) =>
        availability.kind === 'free' && selectedIds.has(user.id),
    )
    .map(({ user }) => user.id);
  const hasRecipients = recipientIds.length > 0;
  const isOverLimit = recipientIds.length > MAX_COVER_RECIPIENT_COUNT;

  function setSelected(userId: string, isSelected: boolean): void {
    setChosenIds(
      isSelected
        ? [...recipientIds, userId]
        : recipientIds.filter(id => id !== userId),
    );
  }

  async function sendRequest(): Promise<void> {
    if (await call({ coverRequestId, shiftId: shift.id, recipientIds })) {
      showToast(t('dispatch.cover.sent'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  return (
    <Screen
      title={t('dispatch.cover.request')}
      scrollable={false}
      padded={false}
      footer={
        <>
          {isOverLimit && (
            <Notice
              tone="danger"
              message={t('dispatch.cover.tooMany', {
                limit: MAX_COVER_RECIPIENT_COUNT,
              })}
            />
          )}
          <Button
            label={
              hasRecipients
                ? t('dispatch.cover.send', { count: recipientIds.length })
                : t('common.send')
            }
            icon={Send}
            loading={isPending}
            disabled={!hasRecipients || isOverLimit}
            onPress={sendRequest}
          />
        </>
      }
    >
      <CandidateList
        shift={shift}
        candidates={candidates}
        status={status}
        toolbar={
          <WrapRow spread>
            <AppText
              role="heading"
              variant="secondary"
              weight="bold"
              color="textMuted"
            >
              {t('dispatch.cover.recipients')}
            </AppText>
            <Button
              label={t(
                hasRecipients
                  ? 'dispatch.cover.selectNone'
                  : 'dispatch.cover.selectFree',
              )}
              variant="text"
              onPress={() => setChosenIds(hasRecipients ? [] : null)}
            />
          </WrapRow>
        }
        renderRow={({ user, availability }, description) => (
          <Checkbox
            label={user.displayName}
            description={description}
            checked={recipientIds.includes(user.id)}
            disabled={availability.kind !== 'free'}
            onChange={isSelected => setSelected(user.id, isSelected)}
          />
        )}
      />
    </Screen>
  );
}

export function CoverRequestFormScreen({
  route,
}: StackScreenProps<'CoverRequestForm'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ShiftLoader
      shiftId={route.params.shiftId}
      title={t('dispatch.cover.request')}
      component={CoverRequestForm}
    />
  );
}
