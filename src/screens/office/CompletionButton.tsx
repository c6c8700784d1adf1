import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import type { CallableInput, CallableName } from '../../domain/callables';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCallFunction } from '../../hooks/useCallFunction';
import { useToast } from '../../hooks/useToast';
import { selectIsOnline } from '../../redux/device/device-selectors';

/** Seen, Delivered and Done: one tap that removes the card from its inbox. */
export function CompletionButton<Name extends CallableName>({
  label,
  functionName,
  input,
}: {
  label: string;
  functionName: Name;
  input: CallableInput<Name>;
}): ReactNode {
  const showToast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const { call, isPending } = useCallFunction(functionName);

  async function completeRecord(): Promise<void> {
    if (await call(input)) {
      showToast(label);
    }
  }

  return (
    <Button
      label={label}
      icon={Check}
      variant="secondary"
      size="medium"
      disabled={!isOnline}
      loading={isPending}
      onPress={completeRecord}
    />
  );
}
