export const postcodeKeyboard = {
  autoComplete: 'postal-code',
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;
