import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { t } from '@/constants/translations';
import { AlertsSwitch } from './AlertsSwitch';
import { DeleteDataRow } from './DeleteDataRow';
import { ProfileRow } from './ProfileRow';
import { SignOutRow } from './SignOutRow';

export type PageName = 'profile' | 'addresses' | 'cards' | 'passkeys' | 'branches';

interface Props {
  selected?: PageName;
  onOpen: (page: PageName) => void;
}

export function MoreMenu({ selected, onOpen }: Props) {
  const entry = (page: PageName) => ({
    title: t(`account.${page}`),
    selected: page === selected,
    onPress: () => onOpen(page),
  });
  return (
    <Screen area="more" title={t('account.more')} scroll readable>
      <ProfileRow />
      <SectionTitle caption title={t('account.groups.account')} />
      <Card flush>
        <MenuRow icon="business" tone="success" {...entry('profile')} />
        <Divider />
        <MenuRow icon="location" tone="orders" {...entry('addresses')} />
        <Divider />
        <MenuRow icon="card" tone="info" {...entry('cards')} />
        <Divider />
        <MenuRow icon="finger-print" tone="favourites" {...entry('passkeys')} />
      </Card>
      <SectionTitle caption title={t('account.groups.wholesaler')} />
      <Card flush>
        <MenuRow
          icon="storefront"
          tone="branches"
          detail={t('account.branchesHint')}
          {...entry('branches')}
        />
      </Card>
      <SectionTitle caption title={t('account.groups.privacy')} />
      <Card flush>
        <AlertsSwitch />
        <Divider />
        <DeleteDataRow />
      </Card>
      <Card flush>
        <SignOutRow />
      </Card>
    </Screen>
  );
}
