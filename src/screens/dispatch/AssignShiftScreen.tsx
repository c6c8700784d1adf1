import { useNavigation } from '@react-navigation/native';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/overlay/ConfirmSheet';
import { Screen } from '../../components/Screen';
import type { User } from '../../domain/schemas/user';
import { useCallFunction } from '../../hooks/useCallFunction';
import { useToast } from '../../hooks/useToast';
import type { StackScreenProps } from '../routes';
import { CandidateList } from './CandidateList';
import { ShiftHeading } from './ShiftHeading';
import { type LoadedShiftProps, ShiftLoader } from './ShiftLoader';
import { useCandidates } from './useCandidates';

function AssignShift({ shift }: LoadedShiftProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { call, isPending } = useCallFunction('assignShift');
  const { candidates, status } = useCandidates(shift);
  const [chosenUser, setChosenUser] = useState<User | null>(null);

  function chooseUser(user: User): void {
    Keyboard.dismiss();
    setChosenUser(user);
  }

  async function assignShift(user: User): Promise<void> {
    const hasSucceeded = await call({ shiftId: shift.id, userId: user.id });
    setChosenUser(null);
    if (hasSucceeded) {
      showToast(t('dispatch.assign.done', { name: user.displayName }));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  return (
    <Screen
      title={t('dispatch.assign.title')}
      scrollable={false}
      padded={false}
    >
      <CandidateList
        shift={shift}
        candidates={candidates}
        status={status}
        renderRow={({ user, availability }, description) => {
          const isFree = availability.kind === 'free';
          return (
            <ListRow
              leading={
                <Avatar
                  name={user.displayName}
                  tone={isFree ? 'primary' : 'neutral'}
                />
              }
              title={user.displayName}
              subtitle={description}
              hasChevron={isFree}
              disabled={!isFree}
              onPress={() => chooseUser(user)}
            />
          );
        }}
      />
      {chosenUser && (
        <ConfirmSheet
          visible
          icon={UserCheck}
          title={t('dispatch.assign.question', {
            name: chosenUser.displayName,
          })}
          confirmLabel={t('dispatch.assign.title')}
          loading={isPending}
          onConfirm={() => assignShift(chosenUser)}
          onClose={() => setChosenUser(null)}
        >
          <ShiftHeading shift={shift} />
          {shift.status === 'open_for_cover' && (
            <Notice message={t('dispatch.assign.withdrawsRequest')} />
          )}
        </ConfirmSheet>
      )}
    </Screen>
  );
}

export function AssignShiftScreen({
  route,
}: StackScreenProps<'AssignShift'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ShiftLoader
      shiftId={route.params.shiftId}
      title={t('dispatch.assign.title')}
      component={AssignShift}
    />
  );
}
