import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { BottomSheet } from '../../components/overlay/BottomSheet';
import { ConfirmSheet } from '../../components/overlay/ConfirmSheet';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRunAction } from '../../hooks/useRunAction';
import { selectDocument } from '../../redux/cache/cache-selectors';
import { promptChanged } from '../../redux/clock/clock-slice';
import {
  acknowledgeLocationNotice,
  endShift,
} from '../../redux/clock/clock-thunks';
import { SummarySheet } from './SummarySheet';

/** The sheets that follow Start and End, whichever screen they were tapped on. */
export function ClockPrompts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const prompt = useAppSelector(state => state.clock.prompt);
  const entry = useAppSelector(state =>
    selectDocument(state, 'timeEntries', prompt?.entryId ?? null),
  );
  if (!prompt || !entry) {
    return null;
  }

  const { siteId, shiftId } = entry;

  function closePrompt(): void {
    dispatch(promptChanged(null));
  }

  function acknowledgeNotice(): void {
    dispatch(acknowledgeLocationNotice());
  }

  function takeAfterPhoto(): void {
    closePrompt();
    if (siteId) {
      navigation.navigate('ReportForm', { kind: 'after', siteId, shiftId });
    }
  }

  switch (prompt.type) {
    case 'locationNotice':
      return (
        <BottomSheet
          visible
          icon={MapPin}
          tone="info"
          title={t('today.location.title')}
          message={t('today.location.message')}
          onClose={acknowledgeNotice}
        >
          <Button
            label={t('today.location.continue')}
            onPress={acknowledgeNotice}
          />
        </BottomSheet>
      );
    case 'afterPhotoWarning':
      return (
        <ConfirmSheet
          visible
          icon={Camera}
          tone="warning"
          title={t('today.afterPhoto.title')}
          message={t('today.afterPhoto.message')}
          confirmLabel={t('today.afterPhoto.takePhoto')}
          confirmIcon={Camera}
          onConfirm={takeAfterPhoto}
          cancelLabel={t('today.afterPhoto.endAnyway')}
          onCancel={() => runAction(endShift())}
          onClose={closePrompt}
        />
      );
    case 'summary':
      return <SummarySheet entry={entry} onClose={closePrompt} />;
  }
}
