import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMemberName } from '../data/viewer.ts';
import { Text } from './text.tsx';
import { createStyles } from './theme.ts';

function getInitials(name: string): string {
  const initials = name.split(/\s+/).map((word) => Array.from(word)[0] ?? '');
  return [initials[0], initials.length > 1 ? initials.at(-1) : ''].join('').toUpperCase();
}

interface AvatarProps {
  name: string;
  /** The accessible name; `name` by default. */
  label?: string;
  size?: number;
}

export function Avatar({ name, label = name, size = 28 }: AvatarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="img" aria-label={label} style={[styles.avatar, { width: size, height: size }]}>
      <Text
        variant="label"
        tone="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.39, lineHeight: size }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

export function MemberAvatar({ memberId }: { memberId: string | null }): ReactNode {
  const name = useMemberName(memberId);
  return name && <Avatar name={name} />;
}

const useStyles = createStyles(({ colors }) => ({
  avatar: {
    borderRadius: 999,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
}));
