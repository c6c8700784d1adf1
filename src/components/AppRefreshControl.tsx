import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';

/** The themed `refreshControl` of a list. It forwards all props, since Android injects the list as its child. */
export function AppRefreshControl(props: RefreshControlProps): ReactElement {
  const { colors } = useTheme();
  return (
    <RefreshControl
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
