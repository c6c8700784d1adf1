import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { WrapRow } from '../../components/WrapRow';
import type { Shift } from '../../domain/schemas/shift';

/** The two ways to give an open shift to somebody else. Their widths follow the labels, so that one line holds both. */
export function CoverActions({
  shift,
  isUncovered,
}: {
  shift: Shift;
  isUncovered: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { shiftId: shift.id };
  return (
    <WrapRow>
      <Button
        label={t('dispatch.assign.action')}
        variant="secondary"
        size="medium"
        style={styles.button}
        onPress={() => navigation.navigate('AssignShift', params)}
      />
      {shift.status !== 'open_for_cover' && (
        <Button
          label={t('dispatch.cover.request')}
          variant={isUncovered ? 'primary' : 'secondary'}
          size="medium"
          style={styles.button}
          onPress={() => navigation.navigate('CoverRequestForm', params)}
        />
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
