import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, TOUCH_TARGET} from '../../styles';
import {AppText} from './AppText';
import {BottomSheet} from './BottomSheet';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export interface SheetAction {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** Marks the current value when the sheet offers a choice. */
  isSelected?: boolean;
}

type Props = {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
};

/** A menu that closes before it runs the chosen action. */
export function ActionSheet({title, actions, onClose}: Props): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View>
        {actions.map(
          ({label, onPress, icon, isDestructive, isSelected}, index) => (
            <Touchable
              key={index}
              aria-selected={isSelected}
              style={styles.action}
              onPress={() => {
                onClose();
                onPress();
              }}>
              {icon && (
                <Icon
                  icon={icon}
                  size="lg"
                  color={isDestructive ? 'danger' : 'primary'}
                />
              )}
              <AppText
                color={isDestructive ? 'danger' : 'text'}
                style={styles.label}>
                {label}
              </AppText>
              {isSelected && <Icon icon={Check} color="primary" />}
            </Touchable>
          ),
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: TOUCH_TARGET + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  label: {flex: 1, paddingVertical: spacing.sm},
});
