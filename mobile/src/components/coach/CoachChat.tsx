import { COACH_QUOTA } from '@fitness/domain/rules/coaching';
import type { Answer } from '@fitness/domain/schemas/api';
import type { CoachMessage } from '@fitness/domain/schemas/coach';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useServiceInfo } from '../../hooks/accounts/useProfile';
import { isOverQuota, useAskCoach } from '../../hooks/coach/useCoach';
import { useToday } from '../../hooks/progress/useToday';
import { useOnline } from '../../hooks/useApi';
import { t } from '../../i18n';
import { isRefusal } from '../../services/failure';
import { Blank } from '../ui/Blank';
import { Bubble } from '../ui/Bubble';
import { Button } from '../ui/Button';
import { Conversation } from '../ui/Conversation';
import { Notice } from '../ui/Notice';
import { OfflineNotice } from '../ui/OfflineNotice';
import { Sheet } from '../ui/Sheet';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

type Props = { messages: CoachMessage[]; quota: Answer<'GET /coach/quota'>; onEarlier?: () => void };

export function CoachChat({ messages, quota: { date, used, limit }, onEarlier }: Props): ReactElement {
  const navigation = useNavigation();
  const ask = useAskCoach();
  const online = useOnline();
  const [prompting, setPrompting] = useState(false);
  const hasModel = useServiceInfo().data?.hasModel;
  const left = Math.max(0, limit - ((useToday().today?.date ?? date) > date ? 0 : used));
  const canUpgrade = limit < COACH_QUOTA.elite;

  const onSend = async (message: string): Promise<boolean> => {
    setPrompting(left === 0);
    return (
      left > 0 &&
      ask.mutateAsync(message).then(
        () => true,
        (error: unknown) => {
          setPrompting(isOverQuota(error));
          return false;
        },
      )
    );
  };
  const note = (
    <>
      <OfflineNotice />
      {ask.error && !isOverQuota(ask.error) && (
        <Notice text={isRefusal(ask.error) ? ask.error.message : t('coach.unavailable')} />
      )}
      <Text variant="note">{t('coach.left', { count: left, limit })}</Text>
    </>
  );
  return (
    <Conversation
      label={t('coach.message')}
      maxLength={2000}
      opensAt="end"
      note={note}
      busy={ask.isPending || !online}
      onSend={onSend}
    >
      {hasModel === false && <Notice accent="grey" icon="flask" text={t('coach.standIn')} />}
      {onEarlier && <Button look="plain" label={t('coach.earlier')} onPress={onEarlier} />}
      {messages.length === 0 && (
        <Blank icon="chatbubble-ellipses-outline" title={t('coach.empty')} help={t('coach.emptyHelp')} />
      )}
      {[...messages].reverse().map(({ id, role, text }) => (
        <Bubble key={id} look={role === 'user' ? 'own' : 'other'} text={text} />
      ))}
      {ask.isPending && <Spinner />}
      {prompting && (
        <Sheet title={t('coach.limit', { limit })} onClose={() => setPrompting(false)}>
          <Text>{t(canUpgrade ? 'coach.upgradeHelp' : 'coach.limitHelp')}</Text>
          {canUpgrade && (
            <Button
              label={t('coach.upgrade')}
              onPress={() => {
                setPrompting(false);
                navigation.navigate('Paywall');
              }}
            />
          )}
        </Sheet>
      )}
    </Conversation>
  );
}
