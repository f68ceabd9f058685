import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Cpu from 'lucide-react-native/icons/cpu';
import Feather from 'lucide-react-native/icons/feather';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hammer from 'lucide-react-native/icons/hammer';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Music from 'lucide-react-native/icons/music';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Scale from 'lucide-react-native/icons/scale';
import Sigma from 'lucide-react-native/icons/sigma';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trees from 'lucide-react-native/icons/trees';
import Trophy from 'lucide-react-native/icons/trophy';
import type { InterestTag } from '../../domain/onboarding';

export const INTEREST_ICONS: Record<InterestTag, LucideIcon> = {
  design: PenTool,
  technology: Cpu,
  outdoors: Trees,
  'helping people': HeartHandshake,
  writing: Feather,
  'building things': Hammer,
  numbers: Sigma,
  animals: PawPrint,
  teaching: GraduationCap,
  science: FlaskConical,
  health: Stethoscope,
  music: Music,
  cooking: ChefHat,
  business: Briefcase,
  law: Scale,
  sports: Trophy,
};
