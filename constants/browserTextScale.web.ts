/** React Native for Web sizes text in pixels, which would ignore the reader's font size setting. */
export const browserTextScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
