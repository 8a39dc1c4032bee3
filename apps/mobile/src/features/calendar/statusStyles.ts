import type { ScheduleStatus } from '@coached/domain/schedule';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ColorName } from '../../ui/tokens.ts';

type StatusStyle = { label: string; icon: LucideIcon; color: ColorName };

export const STATUS_STYLES: Record<ScheduleStatus, StatusStyle> = {
  planned: { label: 'Planned', icon: Clock, color: 'accent' },
  done: { label: 'Done', icon: Check, color: 'success' },
  missed: { label: 'Missed', icon: X, color: 'danger' },
};
