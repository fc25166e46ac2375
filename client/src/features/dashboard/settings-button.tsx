import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useViewer } from '../../data/viewer.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { MIN_TARGET_SIZE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

const AVATAR_SIZE = 32;

export function SettingsButton(): ReactNode {
  const { member } = useViewer();
  return (
    <Touchable
      onPress={() => router.navigate('/settings')}
      style={{ padding: (MIN_TARGET_SIZE - AVATAR_SIZE) / 2, borderRadius: MIN_TARGET_SIZE / 2 }}
    >
      <Avatar name={member.displayName} label="Your profile and settings" size={AVATAR_SIZE} />
    </Touchable>
  );
}
