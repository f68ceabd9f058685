import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Cpu from 'lucide-react-native/icons/cpu';
import Factory from 'lucide-react-native/icons/factory';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hammer from 'lucide-react-native/icons/hammer';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Scale from 'lucide-react-native/icons/scale';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trees from 'lucide-react-native/icons/trees';
import Truck from 'lucide-react-native/icons/truck';
import type { CareerCategory } from '../../generated/api';
import type { Tint } from '../../theme/colors';

/** Each value spreads into `IconTile` or `Tag`. */
export const CATEGORY_STYLES: Record<CareerCategory, { icon: LucideIcon; tint: Tint }> = {
  agriculture: { icon: Trees, tint: 'green' },
  arts_media: { icon: PenTool, tint: 'pink' },
  business_finance: { icon: Briefcase, tint: 'lime' },
  education: { icon: GraduationCap, tint: 'green' },
  healthcare: { icon: Stethoscope, tint: 'teal' },
  hospitality_services: { icon: ChefHat, tint: 'orange' },
  law_public_safety: { icon: Scale, tint: 'blue' },
  manufacturing: { icon: Factory, tint: 'orange' },
  office_support: { icon: ClipboardList, tint: 'lime' },
  sales_marketing: { icon: Megaphone, tint: 'pink' },
  science_engineering: { icon: FlaskConical, tint: 'blue' },
  skilled_trades: { icon: Hammer, tint: 'orange' },
  social_services: { icon: HeartHandshake, tint: 'pink' },
  technology: { icon: Cpu, tint: 'blue' },
  transportation: { icon: Truck, tint: 'teal' },
};
