import { CHALLENGE_ORDERS, type ChallengeFilter } from '@fitness/domain/rules/browsing';
import { KINDS } from '@fitness/domain/rules/kinds';
import type { Community } from '@fitness/domain/schemas/communities';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { MenuChip } from '../ui/MenuChip';

type Props = { filter: ChallengeFilter; joined: Community[]; onChange: (part: ChallengeFilter) => void };

const SWITCHES = [
  ['automatic', 'tracking', 'automatic'],
  ['manual', 'tracking', 'manual'],
  ['free', 'price', 'free'],
  ['paid', 'price', 'paid'],
  ['upcoming', 'upcoming', true],
  ['notAdded', 'notAdded', true],
] as const;

export function FilterChips({ filter, joined, onChange }: Props): ReactElement {
  const { kind, communityId, sort = 'fit' } = filter;
  const communityName = (id: string | null): string =>
    id
      ? (joined.find((community) => community.id === id)?.name ?? t('choosing.filters.thisCommunity'))
      : t('choosing.filters.anyCommunity');
  return (
    <ChipRow>
      <MenuChip
        label={t('common.sort', { order: t(`choosing.orders.${sort}`) })}
        title={t('common.sortBy')}
        values={CHALLENGE_ORDERS}
        value={sort}
        labelOf={(order) => t(`choosing.orders.${order}`)}
        onChange={(order) => onChange({ sort: order })}
      />
      <MenuChip
        label={t(kind ? `kinds.${kind}` : 'choosing.filters.kind')}
        title={t('choosing.filters.kind')}
        chosen={kind !== undefined}
        values={[null, ...KINDS]}
        value={kind ?? null}
        labelOf={(value) => t(value ? `kinds.${value}` : 'choosing.filters.anyKind')}
        onChange={(value) => onChange({ kind: value ?? undefined })}
      />
      <MenuChip
        label={communityId ? communityName(communityId) : t('choosing.filters.community')}
        title={t('choosing.filters.community')}
        chosen={communityId !== undefined}
        values={[null, ...joined.map(({ id }) => id)]}
        value={communityId ?? null}
        labelOf={communityName}
        onChange={(id) => onChange({ communityId: id ?? undefined })}
      />
      {SWITCHES.map(([name, field, value]) => (
        <Chip
          key={name}
          label={t(`choosing.filters.${name}`)}
          chosen={filter[field] === value}
          onPress={() => onChange({ [field]: filter[field] === value ? undefined : value })}
        />
      ))}
    </ChipRow>
  );
}
