export const space = {xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28};

export const radius = {field: 10, card: 12, summary: 16, sheet: 20, pill: 999};

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Below this width, headlines and the floating button are smaller. */
export const NARROW_PHONE = 360;
