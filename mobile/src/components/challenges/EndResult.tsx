import type { ReactElement } from 'react';

import { useReview } from '../../hooks/challenges/useChoosing';
import { t } from '../../i18n';
import { Text } from '../ui/Text';

type Props = { id: string };

export function EndResult({ id }: Props): ReactElement | undefined {
  const result = useReview().data?.results.find(({ challengeId }) => challengeId === id);
  return result && <Text variant="label">{t('choosing.states.result', result)}</Text>;
}
