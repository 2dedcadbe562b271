import Coins from 'lucide-react-native/icons/coins';
import Droplets from 'lucide-react-native/icons/droplets';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, useFailureToast } from '../../../ui';

const SUGGESTIONS = [
  { id: 'wudu', icon: Droplets },
  { id: 'travel', icon: Plane },
  { id: 'fasting', icon: MoonStar },
  { id: 'zakat', icon: Coins },
] as const;

export function SuggestedQuestions({
  onSend,
}: {
  onSend: (text: string) => Promise<void>;
}): ReactNode {
  const { t } = useTranslation('ask/conversation');
  const showFailure = useFailureToast();
  return (
    <ListGroup>
      {SUGGESTIONS.map(({ id, icon }) => (
        <ListRow
          key={id}
          icon={icon}
          title={t(`suggestions.${id}`)}
          onPress={() => void onSend(t(`suggestions.${id}`)).catch(showFailure)}
        />
      ))}
    </ListGroup>
  );
}
