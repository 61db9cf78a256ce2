import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles';
import {AppText} from './AppText';
import {Field, type FieldProps} from './Field';
import {Icon} from './Icon';
import {useInputStyles} from './inputStyles';
import {Touchable} from './Touchable';

type Props = FieldProps & {
  /** The current value as the user reads it. */
  text: string;
  icon?: LucideIcon;
  onPress: () => void;
};

/** A form field whose value is chosen in a sheet that `onPress` opens. */
export function SelectField({
  text,
  icon = ChevronDown,
  onPress,
  ...fieldProps
}: Props): ReactElement {
  const inputStyles = useInputStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        style={[
          inputStyles.frame,
          Boolean(fieldProps.error) && inputStyles.invalidFrame,
        ]}>
        <AppText style={styles.text}>{text}</AppText>
        <View style={inputStyles.trailing}>
          <Icon icon={icon} color="textSecondary" />
        </View>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, padding: spacing.md},
});
