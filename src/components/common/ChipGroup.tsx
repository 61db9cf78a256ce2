import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyles, radius, spacing, TOUCH_TARGET} from '../../styles';
import {AppText} from './AppText';
import {Field} from './Field';
import {Icon} from './Icon';
import type {Option} from './option';
import {Touchable} from './Touchable';

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  error?: string;
};

/** A single choice among a few short options. */
export function ChipGroup<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  error,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.target}>
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                {isSelected && (
                  <Icon icon={Check} size="sm" color="onPrimary" />
                )}
                <AppText
                  variant="label"
                  color={isSelected ? 'onPrimary' : 'primary'}>
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles(colors => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs},
  target: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs + spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.primaryTint,
  },
  selectedChip: {backgroundColor: colors.primary},
}));
