import { zodResolver } from '@hookform/resolvers/zod';
import Building2 from 'lucide-react-native/icons/building-2';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { type Credentials, credentialsSchema } from '../../domain/callables';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useServices } from '../../hooks/useServices';
import { signIn } from '../../redux/session/session-thunks';
import {
  BackendError,
  type BackendErrorReason,
} from '../../services/backend/backend-error';
import { spacing } from '../../themes/tokens';
import { readRememberedLogin, rememberLogin } from './remembered-login';

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { logger, storage } = useServices();
  const [failure, setFailure] = useState<
    BackendErrorReason | 'unexpected' | null
  >(null);
  const [login] = useState(() => readRememberedLogin(storage));
  const { control, formState, handleSubmit, setFocus } = useForm<Credentials>({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { ...login, password: '' },
  });

  const submitForm = handleSubmit(async credentials => {
    setFailure(null);
    try {
      await dispatch(signIn(credentials));
      rememberLogin(storage, credentials);
    } catch (error) {
      if (error instanceof BackendError) {
        setFailure(error.reason);
      } else {
        logger.logError('Sign-in failed on the device', error);
        setFailure('unexpected');
      }
    }
  });

  function renderField(
    name: keyof Credentials,
    inputProps: Partial<ComponentProps<typeof TextField>>,
  ): ReactElement {
    return (
      <Controller
        control={control}
        name={name}
        render={({ field, fieldState: { error } }) => (
          <TextField
            ref={field.ref}
            label={t(`auth.signIn.${name}`)}
            value={field.value}
            onChangeText={field.onChange}
            error={
              error &&
              t(
                error.type === 'too_big'
                  ? 'auth.signIn.tooLong'
                  : 'auth.signIn.required',
              )
            }
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            {...inputProps}
          />
        )}
      />
    );
  }

  return (
    <View style={styles.form}>
      {renderField('companyCode', {
        icon: Building2,
        autoCapitalize: 'characters',
        autoComplete: 'off',
        onSubmitEditing: () => setFocus('username'),
      })}
      {renderField('username', {
        icon: UserRound,
        autoComplete: 'username',
        onSubmitEditing: () => setFocus('password'),
      })}
      {renderField('password', {
        icon: KeyRound,
        secureTextEntry: true,
        autoComplete: 'current-password',
        returnKeyType: 'go',
        submitBehavior: 'blurAndSubmit',
        onSubmitEditing: formState.isSubmitting
          ? undefined
          : () => submitForm(),
      })}
      {failure && (
        <Notice
          tone="danger"
          icon={CircleAlert}
          message={t(
            failure === 'unexpected'
              ? 'common.error.message'
              : `common.errors.${failure}`,
          )}
        />
      )}
      <Button
        label={t('auth.signIn.submit')}
        loading={formState.isSubmitting}
        onPress={submitForm}
        style={styles.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  submit: { marginTop: spacing.xs },
});
