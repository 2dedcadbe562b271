/** Lightens any theme's `hero` background behind a control or a question. */
export const HERO_OVERLAY_COLOR = '#FFFFFF21';

/** The same in every theme, as on a phone's own call screen. */
export const END_CALL_COLOR = '#DC3B30';
