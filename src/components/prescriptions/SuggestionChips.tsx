import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {createStyles, radius, spacing, TOUCH_TARGET} from '../../styles';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';

type Props = {suggestions: string[]; onSelect: (text: string) => void};

/** One row of texts that fill the field above when pressed. */
export function SuggestionChips({suggestions, onSelect}: Props): ReactElement {
  const {isolateText} = useFormatter();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}>
      {suggestions.map(text => (
        <Touchable
          key={text}
          onPress={() => onSelect(text)}
          style={styles.target}>
          <View style={styles.chip}>
            <AppText variant="label" color="primary">
              {isolateText(text)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(colors => ({
  row: {gap: spacing.xs},
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
}));
