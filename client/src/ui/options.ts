import type { LucideIcon } from 'lucide-react-native';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string | null;
  icon?: LucideIcon;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function toOptions<Value extends string>(
  labelByValue: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labelByValue) as Value[]).map((value) => ({
    value,
    label: labelByValue[value],
  }));
}
