import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../IconButton';
import { FormField, type FieldProps } from './FormField';
import { InputBox, type InputBoxProps } from './InputBox';

type TextFieldProps = FieldProps &
  Omit<InputBoxProps, 'hasError' | 'trailingButton' | 'inputStyle'>;

/** Accepts the props and the ref of `TextInput`. `secureTextEntry` adds the reveal button. */
export function TextField({
  label,
  error,
  hint,
  style,
  secureTextEntry = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormField label={label} error={error} hint={hint} style={style}>
      <InputBox
        // A revealed password must not reach the keyboard's dictionary.
        autoCorrect={secureTextEntry ? false : undefined}
        autoCapitalize={secureTextEntry ? 'none' : undefined}
        {...inputProps}
        label={label}
        hasError={Boolean(error)}
        secureTextEntry={secureTextEntry && !isRevealed}
        inputStyle={inputProps.multiline && styles.multilineInput}
        trailingButton={
          secureTextEntry && (
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              label={t(
                isRevealed ? 'common.hidePassword' : 'common.showPassword',
              )}
              variant="plain"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  multilineInput: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
});
