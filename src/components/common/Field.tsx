import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {validation} from '../../shared/i18n/en/validation';
import {spacing} from '../../styles';
import {AppText} from './AppText';

export type FieldProps = {
  label: string;
  hint?: string;
  /** A translated message, or an issue code of the `validation` resources. */
  error?: string;
};

function isValidationCode(error: string): error is keyof typeof validation {
  return error in validation;
}

/** Puts a label above a form control, and its hint and error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="caption" color="textSecondary">
        {label}
      </AppText>
      {children}
      {hint ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
      {error ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          color="danger">
          {isValidationCode(error) ? t(`validation.${error}`) : error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xxs},
});
