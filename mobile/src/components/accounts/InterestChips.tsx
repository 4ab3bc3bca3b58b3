import { KINDS, MAX_INTERESTS, type Kind } from '@fitness/domain/rules/kinds';
import { toggled } from '@fitness/domain/rules/lists';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Props = { interests: Kind[]; onChange: (interests: Kind[]) => void };

export function InterestChips({ interests, onChange }: Props): ReactElement {
  return (
    <>
      <Text variant="title">{t('accounts.interests', { count: interests.length, max: MAX_INTERESTS })}</Text>
      <Row wrap>
        {KINDS.map((kind) => {
          const next = toggled(interests, kind);
          return (
            <Chip
              key={kind}
              label={t(`kinds.${kind}`)}
              chosen={interests.includes(kind)}
              disabled={next.length > MAX_INTERESTS}
              onPress={() => onChange(next)}
            />
          );
        })}
      </Row>
    </>
  );
}
