/** A phone app is installed whole, so there is nothing to keep. */
export function keepAppShell() {}
