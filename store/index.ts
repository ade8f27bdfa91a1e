import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from '@/constants/translations';
import { watchActivity } from '@/services/device/activity';
import { bulkStorage } from '@/services/device/bulkStorage';
import { showNotice } from '@/services/device/notices';
import { tokenVault } from '@/services/device/tokens';
import { watchWindows } from '@/services/device/windows';
import { keepCatalogue } from './catalogue/keepCatalogue';
import { createStore } from './createStore';
import { describeServer } from './session';

const { store, persistor, restored, setOffline, reread, resume, pause } = createStore({
  storage: AsyncStorage,
  bulkStorage,
  tokens: tokenVault,
  onWriteFailed: () =>
    showNotice({ title: t('account.storageFull'), detail: t('account.storageFullHint'), tone: 'error' }),
});

void restored.then(() => keepCatalogue(store));

// Only the window in the lead stores and syncs, or it could overwrite another's unsent changes.
let leading = true;
const resumeIfLeading = () => leading && resume();

async function changeLead(inLead: boolean) {
  leading = inLead;
  pause();
  persistor.pause();
  await reread();
  if (!leading) return;
  persistor.persist();
  resume();
}

/** Call once the screens are up, so that they see what changed while the app was closed. */
export async function startSyncing() {
  await restored;
  resume();
  void store.dispatch(describeServer());
  watchWindows({ onLead: changeLead, onStored: reread });
  watchActivity({
    onNetwork: (connected) => (connected ? resumeIfLeading() : setOffline(true)),
    onForeground(inFront) {
      if (inFront) return resumeIfLeading();
      pause();
      void persistor.flush();
    },
  });
}

export { persistor, store };
