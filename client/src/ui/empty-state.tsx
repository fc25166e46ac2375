import type { LucideIcon } from 'lucide-react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Action, Button } from './button.tsx';
import { Card } from './card.tsx';
import { Text } from './text.tsx';
import { createStyles, useAppTheme } from './theme.ts';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The first is the primary one. */
  actions?: (Action | false)[];
  /** Makes `title` the heading of a page that has no screen header. */
  isPageHeading?: boolean;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  actions = [],
  isPageHeading,
}: EmptyStateProps): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <Icon size={26} color={colors.primary} />
      </View>
      <Text variant="heading" role={isPageHeading ? 'heading' : undefined} style={styles.centered}>
        {title}
      </Text>
      <Text tone="muted" style={styles.centered}>
        {message}
      </Text>
      <View style={styles.actions}>
        {actions
          .filter((action) => action !== false)
          .map((action, index) => (
            <Button
              key={action.label}
              {...action}
              variant={index === 0 ? 'primary' : 'secondary'}
            />
          ))}
      </View>
    </View>
  );
}

export function NoMatches(): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title="No matches"
      message="Try another spelling, or change the filter."
    />
  );
}

/** The empty state of one section of a screen. */
export function EmptyNote({ message }: { message: string }): ReactNode {
  return (
    <Card isPadded>
      <Text tone="muted">{message}</Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: 16,
    paddingVertical: 40,
    gap: 8,
  },
  icon: {
    padding: 16,
    marginBottom: 8,
    borderRadius: 999,
    backgroundColor: colors.primaryContainer,
  },
  centered: { alignSelf: 'stretch', textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
    marginTop: 12,
  },
}));
