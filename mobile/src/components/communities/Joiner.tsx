import type { Community } from '@fitness/domain/schemas/communities';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useJoin } from '../../hooks/communities/useCommunities';
import { isRefusal } from '../../services/failure';
import { announce } from '../../services/toasts';
import { MembershipSheet } from '../billing/MembershipSheet';

type Props = {
  community: Pick<Community, 'id' | 'name' | 'priceTier'>;
  onJoined?: () => void;
  children: (control: { onPress: () => void; busy: boolean }) => ReactNode;
};

/** Joins, or leads to the purchase where the server asks for one: a member who left may still have paid time. */
export function Joiner({ community, onJoined, children }: Props): ReactElement {
  const { mutateAsync, isPending } = useJoin();
  const [buying, setBuying] = useState(false);
  // A promise, because the row that holds this may move in its list before the answer comes.
  const onPress = (): void =>
    void mutateAsync({ params: { id: community.id } }).then(onJoined, (error: Error) =>
      isRefusal(error) && error.problem?.code === 'payment_required'
        ? setBuying(true)
        : announce('error', error.message),
    );
  return (
    <>
      {children({ onPress, busy: isPending })}
      {buying && (
        <MembershipSheet
          community={community}
          onJoined={() => {
            setBuying(false);
            onJoined?.();
          }}
          onClose={() => setBuying(false)}
        />
      )}
    </>
  );
}
