import type { PropsWithChildren, ReactNode } from 'react';

import { useProfile, useSaveProfile } from '../../hooks/accounts/useProfile';
import { t } from '../../i18n';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Failure } from '../ui/Failure';

/** Shows its children once the member has been told what is sent to the model. */
export function ModelNotice({ children }: PropsWithChildren): ReactNode {
  const save = useSaveProfile();
  if (useProfile().data?.modelNoticeRead) return children;
  return (
    <Blank
      icon="shield-checkmark-outline"
      title={t('food.modelNotice.title')}
      help={t('food.modelNotice.text')}
    >
      <Failure of={save} />
      <Button
        label={t('food.modelNotice.accept')}
        busy={save.isPending}
        onPress={() => save.mutate({ body: { modelNoticeRead: true } })}
      />
    </Blank>
  );
}
