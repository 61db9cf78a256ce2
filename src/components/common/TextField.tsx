import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ReactElement, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {useIsRightToLeft} from '../../shared/hooks/useIsRightToLeft';
import {spacing, typography, useColors} from '../../styles';
import {AppText} from './AppText';
import {Field, type FieldProps} from './Field';
import {IconButton} from './IconButton';
import {useInputStyles} from './inputStyles';

export type TextFieldProps = FieldProps &
  TextInputProps & {
    ref?: Ref<TextInput>;
    /** A unit shown after the value. */
    suffix?: string;
    /** Marks the field for an error that its group shows. */
    isInvalid?: boolean;
  };

export function TextField({
  label,
  hint,
  error,
  suffix,
  isInvalid = Boolean(error),
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {t} = useTranslation();
  const inputStyles = useInputStyles();
  const colors = useColors();
  const isRightToLeft = useIsRightToLeft();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          inputStyles.frame,
          isFocused && inputStyles.focusedFrame,
          isInvalid && inputStyles.invalidFrame,
        ]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            inputStyles.input,
            isRightToLeft && inputStyles.rightToLeftInput,
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {suffix !== undefined && (
          <AppText
            variant="caption"
            color="textSecondary"
            style={inputStyles.trailing}>
            {suffix}
          </AppText>
        )}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            size="md"
            color="textSecondary"
            label={t(
              isRevealed ? 'common.hidePassword' : 'common.showPassword',
            )}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    verticalAlign: 'top',
  },
});
