import { matchesSearch } from '@fitness/domain/rules/search';
import { useState, type ReactElement } from 'react';

import { Chip } from './Chip';
import { Failure } from './Failure';
import { Row } from './Row';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { t } from '../../i18n';

type Props = {
  title: string;
  searchLabel: string;
  options: [value: string, label: string, ...otherNames: string[]][];
  value: string | null;
  status: { error: Error | null };
  onChoose: (value: string) => void;
  onClose: () => void;
};

const SHOWN = 12;

/** Chooses one of many options by typing part of its name. */
export function SearchSheet({
  title,
  searchLabel,
  options,
  value,
  status,
  onChoose,
  onClose,
}: Props): ReactElement {
  const [search, setSearch] = useState('');
  const matches = options.filter((option) => matchesSearch(option.join(' '), search));
  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField label={searchLabel} value={search} onChange={setSearch} />
      <Failure of={status} />
      <Row wrap>
        {matches.slice(0, SHOWN).map(([option, label]) => (
          <Chip
            key={option}
            role="radio"
            label={label}
            chosen={option === value}
            onPress={() => onChoose(option)}
          />
        ))}
      </Row>
      {matches.length === 0 && <Text variant="note">{t('common.noMatch')}</Text>}
      {matches.length > SHOWN && (
        <Text variant="note">{t('common.typeForMore', { count: matches.length - SHOWN })}</Text>
      )}
    </Sheet>
  );
}
