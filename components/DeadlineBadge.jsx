import { useTheme } from '@/context/ThemeContext';
import { Badge } from './Badge';

const STATUS_STYLES = {
  urgent: { icon: 'flame', content: 'onUrgent', fill: 'urgent' },
  overdue: { icon: 'alert-circle', content: 'onDanger', fill: 'danger' },
  completed: { icon: 'checkmark-circle', content: 'primary' },
  active: { content: 'text' },
};

/** The days left, in the style of the status. `backgroundColor` applies where a status has none. */
export function DeadlineBadge({ status, label, backgroundColor }) {
  const { colors } = useTheme();
  const { icon, content, fill } = STATUS_STYLES[status];
  return (
    <Badge
      icon={icon}
      label={label}
      color={colors[content]}
      backgroundColor={fill ? colors[fill] : backgroundColor}
    />
  );
}
