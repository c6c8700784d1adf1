import Flag from 'lucide-react-native/icons/flag';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { IconComponent } from '../../components/Icon';
import type { AbsenceType } from '../../domain/schemas/absence';
import type { Tone } from '../../themes/tones';

export const ABSENCE_APPEARANCES: Record<
  AbsenceType,
  { icon: IconComponent; tone: Tone }
> = {
  vacation: { icon: TreePalm, tone: 'info' },
  sick: { icon: Thermometer, tone: 'danger' },
  holiday: { icon: Flag, tone: 'special' },
};
