import { addedItems } from '@fitness/domain/rules/dayPlan';
import { MEMBERSHIP_CENTS } from '@fitness/domain/rules/prices';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { ReactElement } from 'react';

import { Remover } from './Remover';
import { useChallengeActions } from '../../hooks/challenges/useChallengeActions';
import type { Choosing } from '../../hooks/challenges/useChoosing';
import { t } from '../../i18n';
import { monthlyPrice } from '../../i18n/money';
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

  if (item) {
    return (
      <Remover item={item} today={today}>
        {(onPress) =>
          wide ? (
            <Button look="danger" label={t('challenges.remove')} onPress={onPress} />
          ) : (
            <IconButton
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

  if (joined?.some((community) => community.id === communityId && community.membership === 'active')) {
    const onPress = (): void => void add(challenge);
    return wide ? (
      <Button label={t('choosing.addToToday')} onPress={onPress} />
    ) : (
      <IconButton icon="add" label={t('challenges.add', { title })} onPress={onPress} />
    );
  }

  const price = monthlyPrice(MEMBERSHIP_CENTS[priceTier]);
  const isFree = priceTier === 'free';
  return (
    <Joiner community={{ id: communityId, name: communityName, priceTier }} onJoined={() => add(challenge)}>
      {({ onPress, busy }) =>
        wide ? (
          <Button
            label={isFree ? t('choosing.joinAndAdd') : t('choosing.buy', { price })}
            busy={busy}
            onPress={onPress}
          />
        ) : (
          <IconButton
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
