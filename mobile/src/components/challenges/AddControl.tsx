import { MAX_ADDED_CHALLENGES } from '@fitness/domain/rules/counting';
import { addedItems, hasRoomFor } from '@fitness/domain/rules/dayPlan';
import { MEMBERSHIP_CENTS } from '@fitness/domain/rules/prices';
import { projectToday } from '@fitness/domain/rules/projection';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { ReactElement } from 'react';

import { Remover } from './Remover';
import { useChallengeActions } from '../../hooks/challenges/useChallengeActions';
import { membershipOf, type Choosing } from '../../hooks/challenges/useChoosing';
import { t } from '../../i18n';
import { monthlyPrice } from '../../i18n/money';
import { announce } from '../../services/toasts';
import { accents, colors } from '../../theme/tokens';
import { Joiner } from '../communities/Joiner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

type Props = { challenge: Challenge; choosing: Choosing; wide?: boolean };

/** Adds in one tap, joining or buying first where that is needed. Once added, it removes. */
export function AddControl({ challenge, choosing: { today, joined }, wide }: Props): ReactElement {
  const { add } = useChallengeActions();
  const { id, title, communityId, communityName, priceTier } = challenge;
  const item = addedItems(today).find(({ challengeId }) => challengeId === id);

  async function addAndTell(): Promise<void> {
    const { challenges } = projectToday(today, [{ type: 'add', challenge }], new Date().toISOString());
    const isMet = challenges.some(({ challengeId, completed }) => challengeId === id && completed);
    if ((await add(challenge)) && isMet) announce('success', t('choosing.alreadyMet', { title }));
  }

  if (item) {
    return (
      <Remover item={item} today={today}>
        {(onPress) =>
          wide ? (
            <Button once look="danger" label={t('challenges.remove')} onPress={onPress} />
          ) : (
            <IconButton
              once
              icon="checkmark"
              label={t('challenges.removeNamed', { title })}
              ink={colors.onColor}
              ground={accents.green.text}
              onPress={onPress}
            />
          )
        }
      </Remover>
    );
  }

  // A full day says so first, before any joining or paying.
  const isFull = !hasRoomFor(id, today);
  if (isFull || membershipOf(challenge, joined) === 'active') {
    const onPress = (): void =>
      isFull ? announce('error', t('choosing.full', { max: MAX_ADDED_CHALLENGES })) : void addAndTell();
    return wide ? (
      <Button once label={t('choosing.addToToday')} onPress={onPress} />
    ) : (
      <IconButton once icon="add" label={t('challenges.add', { title })} onPress={onPress} />
    );
  }

  const price = monthlyPrice(MEMBERSHIP_CENTS[priceTier]);
  const isFree = priceTier === 'free';
  return (
    <Joiner community={{ id: communityId, name: communityName, priceTier }} onJoined={addAndTell}>
      {({ onPress, busy }) =>
        wide ? (
          <Button
            once
            label={isFree ? t('choosing.joinAndAdd') : t('choosing.buy', { price })}
            busy={busy}
            onPress={onPress}
          />
        ) : (
          <IconButton
            once
            icon={isFree ? 'add' : 'lock-closed'}
            label={isFree ? t('choosing.joinNamed', { title }) : t('choosing.buyNamed', { title, price })}
            disabled={busy}
            onPress={onPress}
          />
        )
      }
    </Joiner>
  );
}
