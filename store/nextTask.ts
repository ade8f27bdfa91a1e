/** Lets taps and paints in between slices of work. */
export const nextTask = () => new Promise<void>((resolve) => setTimeout(resolve, 0));
