import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { TextField } from '../../components/form/TextField';
import { SUGGESTED_REASON_KEYS } from '../../i18n/entry-reasons';
import { spacing } from '../../themes/tokens';

interface ReasonFieldProps {
  value: string;
  error: string | undefined;
  onChange(value: string): void;
}

export function ReasonField({
  value,
  error,
  onChange,
}: ReasonFieldProps): ReactElement {
  const { t } = useTranslation();
  const suggestions: string[] = SUGGESTED_REASON_KEYS.map(key => t(key));
  // A suggestion replaces the text, so none is offered while that would lose typed input.
  const hasTypedText = value.trim() !== '' && !suggestions.includes(value);
  return (
    <View style={styles.field}>
      <TextField
        label={t('timesheet.form.reason')}
        placeholder={t('timesheet.form.reasonPlaceholder')}
        icon={MessageSquareText}
        value={value}
        error={error}
        returnKeyType="done"
        onChangeText={onChange}
      />
      {!hasTypedText && (
        <ChipGroup>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              role="button"
              label={suggestion}
              selected={suggestion === value}
              onPress={() => onChange(suggestion)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
