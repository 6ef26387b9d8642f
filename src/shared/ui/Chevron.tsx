import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { SIZE, usePalette } from '@/theme';

/** Ends a row that opens another screen. */
export function Chevron() {
  return <ChevronRight size={SIZE.icon} color={usePalette().secondary} aria-hidden />;
}
