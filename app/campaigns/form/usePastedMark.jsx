import { Icon } from '@/components/Icon';
import { useTheme } from '@/context/ThemeContext';
import { useIsPasted } from './PasteContext';

/** The Field props that mark the field `name` as filled by a paste. */
export function usePastedMark(name) {
  const { colors } = useTheme();
  if (!useIsPasted(name)) return {};
  return {
    backgroundColor: colors.pastedTint,
    labelSuffix: (
      <Icon name="sparkles" size={12} color={colors.warning} testID={`pasted-${name}`} />
    ),
  };
}
