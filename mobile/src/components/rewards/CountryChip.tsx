import { COUNTRY_NAMES, OTHER_COUNTRY_NAMES } from '@fitness/domain/rules/countries';
import { useState, type ReactElement } from 'react';

import { useSaveProfile } from '../../hooks/accounts/useProfile';
import { useCatalog } from '../../hooks/rewards/useRewards';
import { t } from '../../i18n';
import { Chip } from '../ui/Chip';
import { SearchSheet } from '../ui/SearchSheet';

type Props = { country: string | null };

export function CountryChip({ country }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const save = useSaveProfile();
  const served = new Set(useCatalog().data?.flatMap(({ countries }) => countries));
  const servedFirst = (): [string, string][] =>
    Object.entries(COUNTRY_NAMES).sort(
      ([a, aName], [b, bName]) => Number(served.has(b)) - Number(served.has(a)) || aName.localeCompare(bName),
    );
  return (
    <>
      <Chip
        role="button"
        aria-checked={undefined}
        icon="chevron-down"
        chosen={false}
        label={COUNTRY_NAMES[country ?? ''] ?? t('rewards.chooseCountry')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SearchSheet
          title={t('rewards.chooseCountry')}
          searchLabel={t('rewards.searchCountries')}
          options={servedFirst().map(([code, name]) => [code, name, OTHER_COUNTRY_NAMES[code] ?? ''])}
          value={country}
          status={save}
          onChoose={(code) => save.mutate({ body: { country: code } }, { onSuccess: () => setOpen(false) })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
