import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {createStyles, radius, spacing, TOUCH_TARGET} from '../../styles';
import {AppText} from './AppText';
import type {Option} from './option';
import {Touchable} from './Touchable';

/** The width that the widest control needs at the default text size. */
const MIN_SCREEN_WIDTH = 280;

type Props<Value> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const {width} = useWindowDimensions();
  return (
    <View role="tablist" style={styles.control}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View
              style={[
                styles.segment,
                options.length > 2 && styles.narrowSegment,
                isSelected && styles.selectedSegment,
              ]}>
              <AppText
                variant="label"
                color={isSelected ? 'onPrimary' : 'primary'}
                maxFontSizeMultiplier={Math.max(1, width / MIN_SCREEN_WIDTH)}
                isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  control: {flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1},
  // The track is drawn lower than the touch targets that cover it.
  track: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    start: 0,
    end: 0,
    borderRadius: radius.sheet,
    backgroundColor: colors.primaryTint,
  },
  target: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 3,
    paddingVertical: spacing.xs + 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sheet,
  },
  narrowSegment: {paddingHorizontal: spacing.xxs},
  selectedSegment: {backgroundColor: colors.primary},
}));
