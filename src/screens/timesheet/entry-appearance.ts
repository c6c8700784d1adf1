import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { IconComponent } from '../../components/Icon';
import type { EntryState } from '../../domain/working-time/entry-state';
import type { Tone } from '../../themes/tones';

/** `missing` is a past shift without an entry. */
export type TimeState = EntryState | 'missing';

export const TIME_STATE_APPEARANCES: Record<
  TimeState,
  { icon: IconComponent; tone: Tone }
> = {
  missing: { icon: CircleAlert, tone: 'warning' },
  running: { icon: Timer, tone: 'primary' },
  needs_correction: { icon: TriangleAlert, tone: 'danger' },
  done: { icon: Check, tone: 'primary' },
  pending_approval: { icon: Hourglass, tone: 'warning' },
  approved: { icon: Check, tone: 'primary' },
  rejected: { icon: X, tone: 'danger' },
  replaced: { icon: ArrowRightLeft, tone: 'neutral' },
};
