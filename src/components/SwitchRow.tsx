import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { lightColors } from '../themes/colors';
import { spacing } from '../themes/tokens';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'disabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          disabled={rowProps.disabled}
          hitSlop={spacing.md}
          value={value}
          onValueChange={onChange}
          thumbColor={lightColors.surface}
          trackColor={{ false: colors.outline, true: colors.primary }}
          ios_backgroundColor={colors.outline}
        />
      }
    />
  );
}
