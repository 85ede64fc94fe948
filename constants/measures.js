// Sizes, in points, that keep the app usable in gloves.
export const TARGET = 48;
export const CONTROL_HEIGHT = 52;
export const KEY_HEIGHT = 64;
export const TAB_BAR_HEIGHT = 60;
export const READABLE_WIDTH = 680;
export const DESK_WIDTH = 1000;
export const RAIL_WIDTH = 88;
export const GUTTER = 16;
export const GAP = 12;
export const RADIUS = { badge: 8, control: 12, toast: 14, card: 16, sheet: 22 };
export const CARD_SHADOW = '0 1px 4px rgba(0, 0, 0, 0.08)';
export const FLOAT_SHADOW = '0 6px 20px rgba(0, 0, 0, 0.22)';
export const READABLE = { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' };
