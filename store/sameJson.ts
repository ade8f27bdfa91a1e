/** Lets a refresh that brings nothing new leave the state, and so the screen and the device's storage, alone. */
export const sameJson = (one: unknown, other: unknown) => JSON.stringify(one) === JSON.stringify(other);
