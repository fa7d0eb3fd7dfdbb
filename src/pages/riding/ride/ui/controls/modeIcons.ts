import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Rows3 from 'lucide-react-native/icons/rows-3';

export const MODE_ICONS = { roadbook: Rows3, offRoad: CornerUpRight };
