import { DAY_MS } from '@fitness/domain/rules/days';
import type { QueuedRequest, RequestFlag } from '@fitness/domain/schemas/queue';
import { useState, type ComponentProps, type ReactElement } from 'react';

import { t } from '../../i18n';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';

type Props = { request: QueuedRequest };

const SHARES = ['manual', 'late', 'ownCommunity'] as const;
const STATES = ['paused', 'noCode', 'restored'] as const;

/** What bears on fraud. A figure past its threshold is flagged. */
export function RequestSignals({ request: { memberSince, shares, flags } }: Props): ReactElement {
  const [now] = useState(Date.now);
  const look = (flag: RequestFlag): Omit<ComponentProps<typeof Pill>, 'label'> =>
    flags.includes(flag) ? { accent: 'red', icon: 'flag' } : { accent: 'grey' };
  return (
    <Row wrap>
      <Pill
        {...look('newAccount')}
        label={t('admin.queue.age', {
          count: Math.max(0, Math.floor((now - Date.parse(memberSince)) / DAY_MS)),
        })}
      />
      {shares ? (
        SHARES.filter((share) => share === 'manual' || shares[share] > 0).map((share) => (
          <Pill
            key={share}
            {...look(share)}
            label={t(`admin.queue.shares.${share}`, { share: Math.round(shares[share] * 100) })}
          />
        ))
      ) : (
        <Pill accent="grey" label={t('admin.queue.noShares')} />
      )}
      {STATES.filter((flag) => flags.includes(flag)).map((flag) => (
        <Pill key={flag} {...look(flag)} label={t(`admin.queue.flags.${flag}`)} />
      ))}
    </Row>
  );
}
