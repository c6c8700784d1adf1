import { useState, type ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { PinSetupScreen } from './PinSetupScreen';
import { SignInScreen } from './SignInScreen';
import { UnlockScreen } from './UnlockScreen';

function LockedScreen(): ReactElement {
  const [isPinForgotten, setIsPinForgotten] = useState(false);
  return isPinForgotten ? (
    <SignInScreen reason="forgotPin" onBack={() => setIsPinForgotten(false)} />
  ) : (
    <UnlockScreen onForgotPin={() => setIsPinForgotten(true)} />
  );
}

/** Covers the app while `selectIsAppCovered` holds. It has no navigator and no `AccountContext`. */
export function SessionScreen(): ReactElement {
  const stage = useAppSelector(state => state.session.stage);
  switch (stage) {
    case 'signedOut':
      return <SignInScreen />;
    case 'passwordRequired':
      return <SignInScreen reason="passwordRequired" />;
    case 'pinSetup':
      return <PinSetupScreen />;
    case 'locked':
      return <LockedScreen />;
    // An unlocked app is covered only if its session has expired.
    case 'unlocked':
      return <SignInScreen reason="expired" />;
  }
}
