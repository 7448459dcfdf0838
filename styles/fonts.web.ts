/** The page declares its own fonts, in parts that load as they are needed: see scripts/web/fonts.mjs. */
export const FONT_FILES = {};
