/** On a phone, a swipe cancels the press beneath it by itself. */
export const ignoreEndingClick = (): void => undefined;
