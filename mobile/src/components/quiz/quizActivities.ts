import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Bone from 'lucide-react-native/icons/bone';
import Calculator from 'lucide-react-native/icons/calculator';
import Camera from 'lucide-react-native/icons/camera';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Clock from 'lucide-react-native/icons/clock';
import Feather from 'lucide-react-native/icons/feather';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hammer from 'lucide-react-native/icons/hammer';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Landmark from 'lucide-react-native/icons/landmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Music from 'lucide-react-native/icons/music';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import Sigma from 'lucide-react-native/icons/sigma';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sun from 'lucide-react-native/icons/sun';
import Trophy from 'lucide-react-native/icons/trophy';
import Truck from 'lucide-react-native/icons/truck';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wrench from 'lucide-react-native/icons/wrench';
import type { InterestType } from '../../domain/interestScores';

export interface QuizActivity {
  type: InterestType;
  icon: LucideIcon;
  /** Completes "How would you like to…". */
  text: string;
}

/** Five rounds of the six interest types. The quiz store saves ratings by index in this list. */
export const QUIZ_ACTIVITIES: QuizActivity[] = [
  { type: 'realistic', icon: Sprout, text: 'Plant and look after a community garden' },
  { type: 'social', icon: GraduationCap, text: 'Help a nervous student before an exam' },
  { type: 'investigative', icon: Search, text: 'Find out why a town’s bees are dying' },
  { type: 'enterprising', icon: Megaphone, text: 'Pitch a new idea to investors' },
  { type: 'artistic', icon: PenTool, text: 'Design the poster for a street festival' },
  { type: 'conventional', icon: Calculator, text: 'Track down a missing $20 in a budget' },
  { type: 'realistic', icon: Wrench, text: 'Get an old motorcycle running again' },
  { type: 'social', icon: HeartHandshake, text: 'Keep a patient company after surgery' },
  { type: 'investigative', icon: Sigma, text: 'Crack a coded message with math' },
  { type: 'enterprising', icon: UsersRound, text: 'Lead a team through a tight deadline' },
  { type: 'artistic', icon: Feather, text: 'Invent the characters for a video game' },
  { type: 'conventional', icon: Clock, text: 'Draw up the schedule for a tournament' },
  { type: 'realistic', icon: Hammer, text: 'Rebuild a footbridge on a hiking trail' },
  { type: 'social', icon: MessageCircle, text: 'Talk a teenager through a rough week' },
  { type: 'investigative', icon: Stethoscope, text: 'Trace an outbreak back to its source' },
  { type: 'enterprising', icon: Scale, text: 'Win over the room in a debate' },
  { type: 'artistic', icon: Music, text: 'Make up a theme tune for a podcast' },
  { type: 'conventional', icon: Archive, text: 'Put a messy archive in perfect order' },
  { type: 'realistic', icon: PawPrint, text: 'Feed and groom horses at a stable' },
  { type: 'social', icon: Globe, text: 'Help a family settle in a new country' },
  { type: 'investigative', icon: FlaskConical, text: 'Test which battery design lasts longest' },
  { type: 'enterprising', icon: Truck, text: 'Grow one food truck into ten' },
  { type: 'artistic', icon: Camera, text: 'Shoot a photo story about your street' },
  { type: 'conventional', icon: ListChecks, text: 'Check a stack of orders against a list' },
  { type: 'realistic', icon: Sun, text: 'Fit solar panels on a roof' },
  { type: 'social', icon: Smartphone, text: 'Show a neighbor how to make video calls' },
  { type: 'investigative', icon: Bone, text: 'Work out the age of a fossil' },
  { type: 'enterprising', icon: Trophy, text: 'Talk a big brand into backing your team' },
  { type: 'artistic', icon: ChefHat, text: 'Dream up a dish nobody has tasted' },
  { type: 'conventional', icon: Landmark, text: 'Label and log a museum’s collection' },
];
