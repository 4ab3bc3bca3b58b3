import { isOpenAt } from '@fitness/domain/rules/liveRoom';
import type { LiveSession } from '@fitness/domain/schemas/live';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useAccount } from '../../hooks/accounts/useAccount';
import { useCloseSession } from '../../hooks/live/useLive';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/dates';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Headline } from '../ui/Headline';

type Props = { session: LiveSession; canJoin: boolean };

export function SessionCard({ session, canJoin }: Props): ReactElement {
  const navigation = useNavigation();
  const now = useNow(10_000);
  const closing = useCloseSession();
  const [asking, setAsking] = useState(false);
  const { id, title, kind, startsAt, hostId } = session;
  const isHost = useAccount().userId === hostId;
  const closeLabel = t(now < Date.parse(startsAt) ? 'live.cancel' : 'live.end');
  return (
    <Card>
      <Headline
        icon="radio"
        accent="red"
        title={title}
        note={`${t(`live.kinds.${kind}`)} · ${formatInstant(startsAt)}`}
      >
        {(canJoin || isHost) && isOpenAt(session, now) && (
          <Button
            label={t('live.join')}
            aria-label={t('live.joinNamed', { title })}
            onPress={() => navigation.navigate('Live', { id })}
          />
        )}
      </Headline>
      {isHost && <Button look="danger" label={closeLabel} onPress={() => setAsking(true)} />}
      {asking && (
        <ConfirmSheet
          title={t('live.closeTitle', { title })}
          action={closeLabel}
          status={closing}
          onConfirm={() => closing.mutate({ params: { id } })}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
