import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageIcon from 'lucide-react-native/icons/image';
import PackageX from 'lucide-react-native/icons/package-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Report, ReportKind } from '../domain/schemas/report';
import type { Tone } from '../themes/tones';
import type { IconComponent } from './Icon';

interface Appearance {
  icon: IconComponent;
  tone: Tone;
}

export const REPORT_KIND_APPEARANCES: Record<ReportKind, Appearance> = {
  damage: { icon: Camera, tone: 'warning' },
  missing: { icon: PackageX, tone: 'info' },
  defect: { icon: Wrench, tone: 'info' },
  before: { icon: ImageIcon, tone: 'special' },
  after: { icon: Sparkles, tone: 'special' },
};

export const REPORT_STATUS_APPEARANCES: Record<Report['status'], Appearance> = {
  open: { icon: Hourglass, tone: 'warning' },
  seen: { icon: Eye, tone: 'info' },
  resolved: { icon: Check, tone: 'primary' },
};
