export const REVIEW_XP = 1;
export const NEW_CARD_XP = 2;
export const CHARACTER_XP = 3;
export const MAX_GAME_XP = 20;
