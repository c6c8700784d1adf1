import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useFormats } from '../../hooks/useFormats';
import { useOpenCoverRequests } from '../../hooks/useOpenCoverRequests';
import { useToday } from '../../hooks/useToday';
import { COVER_APPEARANCES } from './cover-appearance';
import { useAcceptedShiftSubscriptions } from './useAcceptedShiftSubscriptions';

/** One row however many requests are open, so that Start stays in view. */
export function CoverPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay, formatTimeRange } = useFormats();
  const today = useToday();
  const requests = useOpenCoverRequests();
  // Today stays mounted under every other screen, and with it these subscriptions.
  useAcceptedShiftSubscriptions();

  const [firstRequest] = requests;
  if (!firstRequest) {
    return null;
  }
  const isOnlyRequest = requests.length === 1;
  return (
    <ListGroup>
      <ListRow
        {...COVER_APPEARANCES.open}
        title={t('cover.open.title')}
        titleWeight="bold"
        subtitle={
          isOnlyRequest
            ? `${formatRelativeDay(firstRequest.date, today)}, ${formatTimeRange(firstRequest)}`
            : t('cover.openCount', { number: requests.length })
        }
        onPress={() =>
          isOnlyRequest
            ? navigation.navigate('CoverRequest', {
                coverRequestId: firstRequest.id,
              })
            : navigation.navigate('CoverRequests')
        }
      />
    </ListGroup>
  );
}
