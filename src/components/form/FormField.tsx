import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../../themes/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export interface FieldProps {
  label: string;
  /** A translated sentence. It replaces `hint`. */
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export function FormField({
  label,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" style={styles.inset}>
        {label}
      </AppText>
      {children}
      {error ? (
        <View style={[styles.error, styles.inset]}>
          <Icon icon={CircleAlert} color="danger" size={18} />
          <AppText role="alert" variant="label" color="danger">
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="secondary" color="textMuted" style={styles.inset}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
  error: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
});
