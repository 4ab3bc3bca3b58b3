import type { ListedAccount } from '@fitness/domain/schemas/programme';
import { useState, type ReactElement } from 'react';

import { Blank } from '../../components/ui/Blank';
import { Card } from '../../components/ui/Card';
import { Failure } from '../../components/ui/Failure';
import { Headline } from '../../components/ui/Headline';
import { PagedList } from '../../components/ui/PagedList';
import { SearchField } from '../../components/ui/SearchField';
import { Toggle } from '../../components/ui/Toggle';
import { useControl, useListedAccounts } from '../../hooks/rewards/useOperator';
import { useDebounced } from '../../hooks/useDebounced';
import { t } from '../../i18n';

export function AccountsScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const accounts = useListedAccounts(useDebounced(search));
  const pause = useControl('PUT /admin/members/:id/pause');
  const card = ({ id, displayName, email, paused }: ListedAccount): ReactElement => (
    <Card>
      <Headline icon="person" accent="indigo" title={displayName} note={email} />
      <Toggle
        label={t('admin.control.pauseAccount', { name: displayName })}
        on={paused}
        busy={pause.isPending}
        onChange={(on) => pause.mutate({ params: { id }, body: { paused: on } })}
      />
    </Card>
  );
  return (
    <PagedList
      pages={accounts}
      render={card}
      blank={
        <Blank
          icon="people-outline"
          title={t(search ? 'admin.control.noAccounts' : 'admin.control.nonePaused')}
        />
      }
    >
      <SearchField label={t('admin.control.searchAccounts')} value={search} onChange={setSearch} />
      <Failure of={pause} />
    </PagedList>
  );
}
