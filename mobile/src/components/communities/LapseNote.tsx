import type { ComponentProps, ReactElement } from 'react';

import { Joiner } from './Joiner';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

type Props = { community: ComponentProps<typeof Joiner>['community'] };

export function LapseNote({ community }: Props): ReactElement {
  return (
    <>
      <Text variant="note">{t('choosing.states.lapsedHelp', community)}</Text>
      <Joiner community={community}>
        {(control) => <Button {...control} look="soft" label={t('choosing.states.renew')} />}
      </Joiner>
    </>
  );
}
