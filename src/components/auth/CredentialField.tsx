import {MIN_PASSWORD_LENGTH, VERIFICATION_CODE_LENGTH} from '@chartwren/domain';
import type {ComponentProps, ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import {FormTextField} from '../common/FormTextField';

const INPUT_PROPS = {
  email: {inputMode: 'email', autoComplete: 'email'},
  password: {secureTextEntry: true, autoComplete: 'current-password'},
  newPassword: {secureTextEntry: true, autoComplete: 'new-password'},
  verificationCode: {inputMode: 'numeric', autoComplete: 'one-time-code'},
  groupedCode: {autoCapitalize: 'characters', autoComplete: 'off'},
} satisfies Record<string, TextInputProps>;

const ISSUE_CODES = [
  'invalid_email',
  'password_too_short',
  'invalid_code',
] as const;

type Props<Values extends FieldValues, Output> = ComponentProps<
  typeof FormTextField<Values, Output>
> & {kind: keyof typeof INPUT_PROPS};

/** A form field with the keypad, autofill and error texts of its `kind`. */
export function CredentialField<Values extends FieldValues, Output>({
  kind,
  ...fieldProps
}: Props<Values, Output>): ReactElement {
  const {t} = useTranslation();

  function translateError(code: string): string | undefined {
    const issueCode = ISSUE_CODES.find(candidate => candidate === code);
    return (
      issueCode &&
      t(`auth.fieldErrors.${issueCode}`, {codeLength: VERIFICATION_CODE_LENGTH})
    );
  }

  return (
    <FormTextField
      autoCapitalize="none"
      autoCorrect={false}
      hint={
        kind === 'newPassword'
          ? t('auth.passwordHint', {minLength: MIN_PASSWORD_LENGTH})
          : undefined
      }
      translateError={translateError}
      {...INPUT_PROPS[kind]}
      {...fieldProps}
    />
  );
}
