import type { ReactElement } from 'react';

import { Blank } from './Blank';
import { Button } from './Button';
import { Spinner } from './Spinner';
import { t } from '../../i18n';

type Props = { query: { error: Error | null; isPaused: boolean; refetch: () => unknown } };

/** Stands in for data that isn't here, and says why. */
export function Unloaded({ query }: Props): ReactElement {
  if (query.isPaused)
    return <Blank icon="cloud-offline-outline" title={t('common.offline')} help={t('common.offlineHelp')} />;
  if (!query.error) return <Spinner />;
  return (
    <Blank icon="warning-outline" title={t('common.failed')} help={query.error.message}>
      <Button label={t('common.retry')} onPress={() => query.refetch()} />
    </Blank>
  );
}
