import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import type { Shift } from '../../domain/schemas/shift';

interface CoverActionsProps {
  shift: Shift;
  isUncovered: boolean;
  size?: ButtonProps['size'];
}

/** The two ways to give an open shift to somebody else. */
export function CoverActions({
  shift,
  isUncovered,
  size,
}: CoverActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { shiftId: shift.id };
  return (
    <ButtonRow>
      <Button
        label={t('dispatch.assign.action')}
        variant="secondary"
        size={size}
        onPress={() => navigation.navigate('AssignShift', params)}
      />
      {shift.status !== 'open_for_cover' && (
        <Button
          label={t('dispatch.cover.request')}
          variant={isUncovered ? 'primary' : 'secondary'}
          size={size}
          onPress={() => navigation.navigate('CoverRequestForm', params)}
        />
      )}
    </ButtonRow>
  );
}
