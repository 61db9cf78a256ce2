import {
  createStyles,
  radius,
  spacing,
  TOUCH_TARGET,
  typography,
} from '../../styles';

export const useInputStyles = createStyles(colors => ({
  frame: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  focusedFrame: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalidFrame: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Unlike Text, TextInput does not mirror its alignment.
  rightToLeftInput: {textAlign: 'right'},
  leading: {paddingStart: spacing.md},
  trailing: {paddingEnd: spacing.md},
}));
