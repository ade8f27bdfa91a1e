import { router } from 'expo-router';
import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BranchesPage } from '@/components/branches/BranchesPage';
import { TabFrameContext } from '@/components/ui/surroundings';
import { colors } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { AddressesPage } from './AddressesPage';
import { CardsPage } from './CardsPage';
import { MoreMenu, type PageName } from './MoreMenu';
import { PasskeysPage } from './PasskeysPage';
import { ProfilePage } from './ProfilePage';

const PAGES = {
  profile: ProfilePage,
  addresses: AddressesPage,
  cards: CardsPage,
  passkeys: PasskeysPage,
  branches: BranchesPage,
};

/** A page chosen beside the menu stays mounted when the window narrows, so rotating keeps what was typed. */
export function More() {
  const { wide } = useLayout();
  const frame = use(TabFrameContext);
  const [chosen, setChosen] = useState<PageName>();
  const shown = chosen ?? (wide ? 'profile' : undefined);
  const Page = shown && PAGES[shown];
  const push = (page: PageName) => router.push(page === 'branches' ? '/branches' : `/account/${page}`);
  return (
    <View style={styles.row}>
      {(wide || !chosen) && (
        <View style={wide ? styles.menu : styles.fill}>
          <TabFrameContext value={wide && frame ? { ...frame, floating: null } : frame}>
            <MoreMenu selected={shown} onOpen={wide ? setChosen : push} />
          </TabFrameContext>
        </View>
      )}
      {Page && (
        <View style={styles.fill} onFocus={() => setChosen(shown)}>
          <Page back={!wide && (() => setChosen(undefined))} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  menu: { width: 400, borderRightWidth: 1, borderRightColor: colors.border },
});
