import { randomUUID } from './ids';
import type { WindowWatcher } from './windows';

const LEAD_KEY = 'larder.leadWindow';

/** Browser tabs share one storage, so the one last used takes the lead and the others follow it. */
export function watchWindows({ onLead, onStored }: WindowWatcher): void {
  const own = randomUUID();
  const holdsLead = () => localStorage.getItem(LEAD_KEY) === own;
  let leading = true;

  function review() {
    if (leading !== holdsLead()) onLead((leading = !leading));
  }

  function takeLead() {
    if (document.hidden) return;
    // A tab that was frozen may not have heard that it lost the lead.
    review();
    if (leading) return;
    localStorage.setItem(LEAD_KEY, own);
    review();
  }

  localStorage.setItem(LEAD_KEY, own);
  for (const use of ['pointerdown', 'keydown', 'focus', 'pageshow', 'visibilitychange']) {
    addEventListener(use, takeLead, { capture: true });
  }
  addEventListener('pagehide', () => holdsLead() && localStorage.removeItem(LEAD_KEY));
  addEventListener('storage', ({ key, newValue }) => {
    if (key === LEAD_KEY) (newValue === null ? takeLead : review)();
    else if (key && !leading) onStored(key);
  });
}
