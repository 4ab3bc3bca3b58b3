import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import { t } from '../../i18n';

type Props = { unsaved: boolean };

/** Asks before a form's typed text is lost by going back. */
export function DiscardGuard({ unsaved }: Props): ReactElement | undefined {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <ConfirmSheet
        title={t('common.discardTitle')}
        action={t('common.discard')}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(undefined)}
      />
    )
  );
}
