import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../themes/tokens';
import { AppText } from '../AppText';
import { Icon, type IconComponent } from '../Icon';
import { FieldBox } from './FieldBox';

interface SelectBoxProps {
  text: string;
  isMuted: boolean;
  hasError: boolean;
  icon?: IconComponent;
  hasChevron?: boolean;
}

/** Shows the current value of a field that opens a picker. */
export function SelectBox({
  text,
  isMuted,
  hasError,
  icon,
  hasChevron = true,
}: SelectBoxProps): ReactElement {
  return (
    <FieldBox icon={icon} hasError={hasError}>
      <AppText color={isMuted ? 'textMuted' : 'text'} style={styles.text}>
        {text}
      </AppText>
      {hasChevron && <Icon icon={ChevronDown} color="textMuted" />}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.sm },
});
