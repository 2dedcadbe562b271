import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { TextLanguage } from '../i18n/languages';
import { Card } from './card';
import { Divider } from './divider';
import { Icon, type IconGlyph } from './icon';
import { Column } from './stack';
import { StarBadge } from './star-badge';
import { Text } from './text';
import type { Tone } from './theme/tones';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleLanguage?: TextLanguage;
  subtitle?: string;
  icon?: IconGlyph;
  tone?: Tone;
  /** Replaces the chevron. It must not be a control, because the whole row is one. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleLanguage,
  subtitle,
  icon,
  tone,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      {...touchableProps}
      style={[styles.row, style]}
    >
      {icon && <StarBadge icon={icon} tone={tone} size={40} />}
      <Column gap="none" align="flex-start" fills>
        <Text variant="label" language={titleLanguage}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing === undefined ? (
        <Icon icon={ChevronRight} size={18} color="textMuted" isDirectional />
      ) : (
        trailing
      )}
    </Touchable>
  );
}

/** A card that separates its rows with dividers. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card isPadded={false}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: 10,
  },
}));
