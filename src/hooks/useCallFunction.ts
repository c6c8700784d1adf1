import { useState } from 'react';
import type { CallableInput, CallableName } from '../domain/callables';
import { callFunction } from '../redux/session/call-function';
import { useRunAction } from './useRunAction';

/** For actions that need the server. `call` resolves to whether it succeeded; a failure shows a toast. */
export function useCallFunction<Name extends CallableName>(
  name: Name,
): {
  call: (input: CallableInput<Name>) => Promise<boolean>;
  isPending: boolean;
} {
  const runAction = useRunAction();
  const [isPending, setIsPending] = useState(false);

  async function call(input: CallableInput<Name>): Promise<boolean> {
    setIsPending(true);
    const hasSucceeded = await runAction(callFunction(name, input));
    setIsPending(false);
    return hasSucceeded;
  }

  return { call, isPending };
}
