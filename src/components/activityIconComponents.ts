import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Baby from 'lucide-react-native/icons/baby';
import Bed from 'lucide-react-native/icons/bed';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Bus from 'lucide-react-native/icons/bus';
import Calculator from 'lucide-react-native/icons/calculator';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import Cat from 'lucide-react-native/icons/cat';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Code from 'lucide-react-native/icons/code';
import Coffee from 'lucide-react-native/icons/coffee';
import Dog from 'lucide-react-native/icons/dog';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Guitar from 'lucide-react-native/icons/guitar';
import Hammer from 'lucide-react-native/icons/hammer';
import Headphones from 'lucide-react-native/icons/headphones';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Languages from 'lucide-react-native/icons/languages';
import Laptop from 'lucide-react-native/icons/laptop';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Mail from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Palette from 'lucide-react-native/icons/palette';
import PenLine from 'lucide-react-native/icons/pen-line';
import Phone from 'lucide-react-native/icons/phone';
import Piano from 'lucide-react-native/icons/piano';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import Presentation from 'lucide-react-native/icons/presentation';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Scissors from 'lucide-react-native/icons/scissors';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sun from 'lucide-react-native/icons/sun';
import Tent from 'lucide-react-native/icons/tent';
import Timer from 'lucide-react-native/icons/timer';
import TrainFront from 'lucide-react-native/icons/train-front';
import Tv from 'lucide-react-native/icons/tv';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Volleyball from 'lucide-react-native/icons/volleyball';
import Wallet from 'lucide-react-native/icons/wallet';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import Wine from 'lucide-react-native/icons/wine';
import Wrench from 'lucide-react-native/icons/wrench';
import { DEFAULT_ACTIVITY_ICON, type ActivityIconName } from '../constants/activityIcons';

const ICON_COMPONENTS: Record<ActivityIconName, LucideIcon> = {
  timer: Timer,
  briefcase: Briefcase,
  laptop: Laptop,
  code: Code,
  'pen-line': PenLine,
  'book-open': BookOpen,
  'graduation-cap': GraduationCap,
  languages: Languages,
  lightbulb: Lightbulb,
  presentation: Presentation,
  users: Users,
  phone: Phone,
  mail: Mail,
  'message-circle': MessageCircle,
  calculator: Calculator,
  'chart-column': ChartColumn,
  'clipboard-list': ClipboardList,
  wallet: Wallet,
  'flask-conical': FlaskConical,
  brain: Brain,
  dumbbell: Dumbbell,
  footprints: Footprints,
  bike: Bike,
  'waves-horizontal': WavesHorizontal,
  mountain: Mountain,
  volleyball: Volleyball,
  'heart-pulse': HeartPulse,
  'flower-2': Flower2,
  stethoscope: Stethoscope,
  pill: Pill,
  moon: Moon,
  bed: Bed,
  'shower-head': ShowerHead,
  coffee: Coffee,
  utensils: Utensils,
  'chef-hat': ChefHat,
  wine: Wine,
  'shopping-cart': ShoppingCart,
  house: House,
  'washing-machine': WashingMachine,
  wrench: Wrench,
  hammer: Hammer,
  sprout: Sprout,
  dog: Dog,
  cat: Cat,
  baby: Baby,
  heart: Heart,
  gift: Gift,
  'train-front': TrainFront,
  car: Car,
  bus: Bus,
  plane: Plane,
  map: MapIcon,
  tent: Tent,
  music: Music,
  guitar: Guitar,
  piano: Piano,
  headphones: Headphones,
  mic: Mic,
  tv: Tv,
  clapperboard: Clapperboard,
  'gamepad-2': Gamepad2,
  puzzle: Puzzle,
  palette: Palette,
  camera: Camera,
  scissors: Scissors,
  newspaper: Newspaper,
  smartphone: Smartphone,
  globe: Globe,
  sun: Sun,
  star: Star,
  archive: Archive,
};

/** Falls back to the default icon for a name that a newer app version introduced. */
export function getIconComponent(name: string): LucideIcon {
  const isKnown = Object.hasOwn(ICON_COMPONENTS, name);
  return ICON_COMPONENTS[isKnown ? (name as ActivityIconName) : DEFAULT_ACTIVITY_ICON];
}
