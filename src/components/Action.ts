import type { LucideIcon } from 'lucide-react-native';

/** A button that a container component renders on its caller's behalf. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}
