/** Size tokens. All other spacing is a multiple of 4. */

export const SCREEN_MARGIN = 20;

export const MIN_TOUCH_SIZE = 44;

export const RADII = { card: 16, panel: 20, sheet: 28, pill: 999 };

/** The bottom padding that lets a list scroll clear of the floating button. */
export const FLOATING_BUTTON_INSET = 96;
