import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useCallFunction } from '../../hooks/useCallFunction';
import { useToast } from '../../hooks/useToast';

interface CoverAnswerButtonsProps {
  coverRequestId: string;
  canAccept: boolean;
  hasDeclined: boolean;
}

export function CoverAnswerButtons({
  coverRequestId,
  canAccept,
  hasDeclined,
}: CoverAnswerButtonsProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const acceptance = useCallFunction('acceptCoverRequest');
  const refusal = useCallFunction('declineCoverRequest');

  async function acceptRequest(): Promise<void> {
    if (await acceptance.call({ coverRequestId })) {
      showToast(t('cover.answerSent'));
    }
  }

  async function declineRequest(): Promise<void> {
    if (await refusal.call({ coverRequestId })) {
      showToast(t('cover.answerSent'));
    }
  }

  return (
    <ButtonRow>
      {!hasDeclined && (
        <Button
          label={t('cover.decline')}
          variant="secondary"
          loading={refusal.isPending}
          disabled={acceptance.isPending}
          onPress={declineRequest}
        />
      )}
      <Button
        label={t('cover.accept')}
        icon={Check}
        loading={acceptance.isPending}
        disabled={!canAccept || refusal.isPending}
        onPress={acceptRequest}
      />
    </ButtonRow>
  );
}
