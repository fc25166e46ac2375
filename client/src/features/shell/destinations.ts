import { usePathname } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Funnel from 'lucide-react-native/icons/funnel';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Package from 'lucide-react-native/icons/package';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useViewer } from '../../data/viewer.ts';

export interface Destination {
  label: string;
  path: string;
  icon: LucideIcon;
  isOwnerOnly?: boolean;
}

export const PRIMARY_DESTINATIONS: Destination[] = [
  { label: 'Dashboard', path: '/', icon: LayoutDashboard },
  { label: 'Leads', path: '/leads', icon: Funnel },
  { label: 'Events', path: '/events', icon: CalendarHeart },
  { label: 'Contacts', path: '/contacts', icon: Users },
  { label: 'Tasks', path: '/tasks', icon: CircleCheck },
];

export const MORE_DESTINATION: Destination = { label: 'More', path: '/more', icon: Ellipsis };

const SECONDARY_DESTINATIONS: Destination[] = [
  { label: 'Appointments', path: '/appointments', icon: Clock },
  { label: 'Reports', path: '/reports', icon: ChartColumn },
  { label: 'Inventory', path: '/inventory-items', icon: Package },
  { label: 'Vendors', path: '/vendors', icon: Store },
  { label: 'Services', path: '/services', icon: Tag },
  { label: 'Members', path: '/members', icon: UserPlus, isOwnerOnly: true },
  { label: 'Settings', path: '/settings', icon: Settings },
];

export const DESTINATION_PATHS = new Set(
  [...PRIMARY_DESTINATIONS, MORE_DESTINATION, ...SECONDARY_DESTINATIONS].map(({ path }) => path),
);

export function useSecondaryDestinations(): Destination[] {
  const isOwner = useViewer().member.role === 'owner';
  return SECONDARY_DESTINATIONS.filter((destination) => isOwner || !destination.isOwnerOnly);
}

/** A screen outside every destination, such as an expense's form, keeps the previous one active. */
export function useActivePath(): string {
  const sectionPath = `/${usePathname().split('/')[1]}`;
  // Such a screen usually belongs to an event, which decides when it is opened directly.
  const [activePath, setActivePath] = useState('/events');
  if (sectionPath !== activePath && DESTINATION_PATHS.has(sectionPath)) setActivePath(sectionPath);
  return activePath;
}
