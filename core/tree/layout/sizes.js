export const CARD_WIDTH = 90;
export const CARD_HEIGHT = 124;
export const PARTNER_GAP = 24;
export const SEAT_WIDTH = CARD_WIDTH + PARTNER_GAP;
export const SIBLING_GAP = 28;
export const FAMILY_GAP = 44;
export const ISLAND_GAP = 64;

/** The room between a row of cards and the nearest lane, and between one lane and the next. */
export const LANE_MARGIN = 28;
export const LANE_GAP = 10;
