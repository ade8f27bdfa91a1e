export const savedBaskets = {} as const;
