import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from '@/constants/translations';
import { watchActivity } from '@/services/device/activity';
import { bulkStorage } from '@/services/device/bulkStorage';
import { showNotice } from '@/services/device/notices';
import { tokenVault } from '@/services/device/tokens';
import { keepCatalogue } from './catalogue/keepCatalogue';
import { createStore } from './createStore';
import { describeServer } from './session';

const { store, persistor, restored, setOffline, resume, pause } = createStore({
  storage: AsyncStorage,
  bulkStorage,
  tokens: tokenVault,
  onWriteFailed: () =>
    showNotice({ title: t('account.storageFull'), detail: t('account.storageFullHint'), tone: 'error' }),
});

void restored.then(() => keepCatalogue(store));

/** Call once the screens are up, so that they see what changed while the app was closed. */
export async function startSyncing() {
  await restored;
  resume();
  void store.dispatch(describeServer());
  watchActivity({
    onNetwork: (connected) => (connected ? resume() : setOffline(true)),
    onForeground(inFront) {
      if (inFront) return resume();
      pause();
      void persistor.flush();
    },
  });
}

export { persistor, store };
