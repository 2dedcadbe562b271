import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ViewStyle } from 'react-native';
import { useDependencies } from '../../../ports/dependencies';
import { locationSetting } from '../../../services/location';
import { useSettingValue } from '../../../services/preferences';
import {
  Button,
  Card,
  Column,
  Divider,
  Icon,
  ListRow,
  spacing,
  Text,
  useAnnouncement,
  useFailureToast,
} from '../../../ui';
import { CountryRow } from './country-row';
import { PhoneNumberList } from './phone-number-list';

const HELPLINE_DIRECTORY_URL = 'https://findahelpline.com';
const PINNED_STYLE: ViewStyle = {
  maxHeight: '66%',
  flexShrink: 1,
  marginTop: spacing.sm,
  marginHorizontal: spacing.lg,
};

interface SupportCardProps {
  /** True above a scrolling list. The card then leaves a part of its parent's height to the list. */
  isPinned?: boolean;
  /** Identifies what raised the card. A collapsed card expands when it changes. */
  triggerId?: string;
}

/** Offers help after a sign of self-harm. It needs no network and no model. */
export function SupportCard({ isPinned = false, triggerId = '' }: SupportCardProps): ReactNode {
  const { t } = useTranslation('ask/support');
  const { system } = useDependencies();
  const showFailure = useFailureToast();
  const location = useSettingValue(locationSetting);
  // A location that is assigned to no country has an empty code.
  const [countryCode, setCountryCode] = useState(() =>
    location && location.countryCode !== '' ? location.countryCode : system.getRegionCode(),
  );
  const [collapsedTriggerId, setCollapsedTriggerId] = useState<string>();
  const isExpanded = collapsedTriggerId !== triggerId;
  useAnnouncement(t('message'));

  return (
    <Card role="alert" isPadded={false} style={isPinned && PINNED_STYLE}>
      <ListRow
        aria-expanded={isExpanded}
        icon={Heart}
        tone="accent"
        title={t('title')}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />}
        onPress={() => setCollapsedTriggerId(isExpanded ? triggerId : undefined)}
      />
      {isExpanded && (
        <>
          <Divider />
          <ScrollView persistentScrollbar keyboardShouldPersistTaps="handled">
            <PhoneNumberList countryCode={countryCode} />
            <Divider />
            <CountryRow countryCode={countryCode} onSelect={setCountryCode} />
            <Divider />
            <Column style={{ padding: spacing.lg }}>
              <Text variant="caption">{t('message')}</Text>
              <Button
                role="link"
                variant="secondary"
                icon={ExternalLink}
                label={t('helpline')}
                onPress={() => void system.openUrl(HELPLINE_DIRECTORY_URL).catch(showFailure)}
              />
            </Column>
          </ScrollView>
        </>
      )}
    </Card>
  );
}
