import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/list/list-row.tsx';

interface SettingsRowProps {
  title: string;
  subtitle?: string | null;
  icon: LucideIcon;
  /** The screen that the row opens. */
  path: string;
}

export function SettingsRow({ path, ...rowProps }: SettingsRowProps): ReactNode {
  return <ListRow {...rowProps} hasChevron onPress={() => router.push(path)} />;
}
