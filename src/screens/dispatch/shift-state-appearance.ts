import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Coffee from 'lucide-react-native/icons/coffee';
import Play from 'lucide-react-native/icons/play';
import UserX from 'lucide-react-native/icons/user-x';
import type { IconComponent } from '../../components/Icon';
import type { ShiftState } from '../../domain/dispatch/day-overview';
import type { Tone } from '../../themes/tones';

export const SHIFT_STATE_APPEARANCES: Record<
  ShiftState,
  { icon: IconComponent; tone: Tone }
> = {
  uncovered: { icon: UserX, tone: 'warning' },
  not_started: { icon: ClockAlert, tone: 'danger' },
  working: { icon: Play, tone: 'primary' },
  on_break: { icon: Coffee, tone: 'info' },
  planned: { icon: Clock, tone: 'neutral' },
  finished: { icon: Check, tone: 'neutral' },
  cancelled: { icon: Ban, tone: 'neutral' },
};
