import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const VERDICT_APPEARANCES = {
  halal: { tone: 'success', icon: CircleCheck },
  doubtful: { tone: 'warning', icon: TriangleAlert },
  haram: { tone: 'danger', icon: CircleX },
} as const;
