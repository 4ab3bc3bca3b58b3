import { typedCode, type QueuedRequest } from '@fitness/domain/schemas/queue';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { orBlank } from '../../hooks/formFields';
import { useDecision } from '../../hooks/rewards/useOperator';
import { t } from '../../i18n';
import { BoundField } from '../ui/BoundField';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Text } from '../ui/Text';

type Props = { request: QueuedRequest; onClose: () => void };

const { code, pin, link, expiresOn, note } = typedCode.shape;
const FORM = z.object({
  code: orBlank(code.unwrap(), undefined),
  pin: orBlank(pin.unwrap(), undefined),
  link: orBlank(link.unwrap(), undefined),
  expiresOn: orBlank(expiresOn.unwrap(), undefined),
  note: orBlank(note.unwrap(), undefined),
});
const EMPTY = { code: '', pin: '', link: '', expiresOn: '', note: '' };

/** Fulfils a pending request by hand, or replaces a sent code. */
export function CodeSheet({
  request: { id, title, memberName, kind, status, delivery, codesSent, flags },
  onClose,
}: Props): ReactElement {
  const fulfil = useDecision('POST /admin/redemptions/:id/fulfil');
  const replace = useDecision('POST /admin/redemptions/:id/replace');
  const { control, handleSubmit, formState } = useForm({ resolver: zodResolver(FORM), defaultValues: EMPTY });
  const isPending = status === 'pending';
  const isRestored = flags.includes('restored');
  const fields =
    kind === 'item' && isPending
      ? (['note'] as const)
      : (['code', 'pin', 'link', 'expiresOn', 'note'] as const);
  const submit = handleSubmit((body) =>
    isPending
      ? fulfil.mutate({ params: { id }, body }, { onSuccess: onClose })
      : replace.mutate({ params: { id }, body: { ...body, codesSent } }, { onSuccess: onClose }),
  );
  return (
    <ConfirmSheet
      title={t('admin.queue.forMember', { title, name: memberName })}
      unsaved={formState.isDirty}
      action={t(isPending ? 'admin.queue.send' : 'admin.queue.replace')}
      status={isPending ? fulfil : replace}
      onConfirm={() => submit()}
      onClose={onClose}
    >
      {!isPending && <Text>{t('admin.queue.replaceHelp')}</Text>}
      {isRestored && <Text>{t('admin.queue.restoredHelp')}</Text>}
      {delivery === 'pool' && (
        <Text variant="note">{t(isRestored ? 'admin.queue.restoredFromPool' : 'admin.queue.fromPool')}</Text>
      )}
      {fields.map((name) => (
        <BoundField
          key={name}
          control={control}
          name={name}
          label={t(`admin.queue.${name}`)}
          autoCorrect={false}
          autoCapitalize="none"
          autoComplete="off"
        />
      ))}
      <Text variant="note">{t('admin.queue.noteHelp')}</Text>
    </ConfirmSheet>
  );
}
