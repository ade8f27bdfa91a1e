const PAUSE_MS = 200;

let timer: ReturnType<typeof setTimeout> | undefined;

/**
 * Browsers speak whatever is written to the page's live region, which public/index.html holds. The pause lets a
 * tap be drawn first, and has only the last of several quick ones spoken.
 */
export function announce(message: string) {
  clearTimeout(timer);
  timer = setTimeout(() => document.getElementById('announcer')?.replaceChildren(message), PAUSE_MS);
}
