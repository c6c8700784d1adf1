import Coffee from 'lucide-react-native/icons/coffee';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FormField } from '../../components/form/FormField';
import { InputBox } from '../../components/form/InputBox';
import { spacing } from '../../themes/tokens';

const COMMON_BREAK_MINUTES = ['0', '15', '30', '45'];

interface BreakFieldProps {
  value: string;
  error: string | undefined;
  onChange(value: string): void;
}

export function BreakField({
  value,
  error,
  onChange,
}: BreakFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const isCustom = isTyping || !COMMON_BREAK_MINUTES.includes(value);
  const label = t('timesheet.form.break');

  function selectMinutes(minutes: string): void {
    setIsTyping(false);
    onChange(minutes);
  }

  function typeMinutes(text: string): void {
    setIsTyping(true);
    onChange(text);
  }

  return (
    <FormField label={label} error={error}>
      <ChipGroup layout="fill" role="radiogroup" accessibilityLabel={label}>
        {COMMON_BREAK_MINUTES.map(minutes => (
          <Chip
            key={minutes}
            label={minutes}
            selected={!isCustom && minutes === value}
            onPress={() => selectMinutes(minutes)}
            style={styles.chip}
          />
        ))}
        <Chip
          label="…"
          accessibilityLabel={t('timesheet.form.otherBreak')}
          selected={isCustom}
          onPress={() => setIsTyping(true)}
          style={styles.chip}
        />
      </ChipGroup>
      {isCustom && (
        <InputBox
          label={t('timesheet.entry.break')}
          icon={Coffee}
          value={value}
          inputMode="numeric"
          maxLength={3}
          autoFocus={isTyping}
          selectTextOnFocus
          hasError={Boolean(error)}
          onChangeText={typeMinutes}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: spacing.sm },
});
