export const spacing = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radius = {tile: 8, card: 12, sheet: 24, pill: 999};

export const iconSize = {sm: 16, md: 20, lg: 24, xl: 32};

export const TOUCH_TARGET = 48;

/** Limits the width of sheets and dialogs on a tablet. */
export const MAX_OVERLAY_WIDTH = 560;

export const shadows = {
  card: '0 1px 4px rgba(16, 42, 46, 0.08)',
  floating: '0 4px 12px rgba(16, 42, 46, 0.24)',
};
