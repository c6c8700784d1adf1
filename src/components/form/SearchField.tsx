import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../themes/tokens';
import { IconButton } from '../IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText(value: string): void;
}

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      label={label}
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      style={styles.box}
      trailingButton={
        value !== '' && (
          <IconButton
            icon={X}
            label={t('common.clearSearch')}
            variant="plain"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { minHeight: TOUCH_TARGET },
});
