export interface WindowWatcher {
  /** The customer has turned to this window, or away from it to another. */
  onLead: (leading: boolean) => void;
  /** The window in the lead has stored something. */
  onStored: (storageKey: string) => void;
}

/** A phone runs one copy of the app, which is always in the lead. */
export function watchWindows(_watcher: WindowWatcher): void {}
