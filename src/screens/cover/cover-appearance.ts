import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import X from 'lucide-react-native/icons/x';
import type { IconComponent } from '../../components/Icon';
import type { CoverState } from '../../domain/dispatch/cover-state';
import type { Tone } from '../../themes/tones';

export const COVER_APPEARANCES: Record<
  CoverState,
  { icon: IconComponent; tone: Tone }
> = {
  open: { icon: Repeat2, tone: 'info' },
  declined: { icon: X, tone: 'neutral' },
  accepted: { icon: Check, tone: 'primary' },
  covered: { icon: UserCheck, tone: 'neutral' },
  withdrawn: { icon: Undo2, tone: 'neutral' },
  ended: { icon: Clock, tone: 'neutral' },
};
