import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Hexagon from 'lucide-react-native/icons/hexagon';
import House from 'lucide-react-native/icons/house';
import UserRound from 'lucide-react-native/icons/user-round';

/** `icon` is drawn on the web, `sf` on iOS and `md` on Android. */
export const TABS = [
  { name: 'index', href: '/', label: 'Home', icon: House, sf: 'house', md: 'home', coachOnly: false },
  {
    name: 'history',
    href: '/history',
    label: 'History',
    icon: ChartLine,
    sf: 'chart.xyaxis.line',
    md: 'show_chart',
    coachOnly: false,
  },
  {
    name: 'fighter',
    href: '/fighter',
    label: 'Fighter',
    icon: Hexagon,
    sf: 'hexagon',
    md: 'hexagon',
    coachOnly: false,
  },
  {
    name: 'coach',
    href: '/coach',
    label: 'Coach',
    icon: ClipboardList,
    sf: 'list.clipboard',
    md: 'assignment',
    coachOnly: true,
  },
  {
    name: 'profile',
    href: '/profile',
    label: 'Profile',
    icon: UserRound,
    sf: 'person',
    md: 'person',
    coachOnly: false,
  },
] as const;
