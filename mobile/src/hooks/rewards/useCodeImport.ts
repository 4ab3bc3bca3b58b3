import { MAX_IMPORT_BYTES } from '@fitness/domain/rules/giftCodes';
import type { ImportOptions, ImportReport } from '@fitness/domain/schemas/giftCodes';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useCatalogChange } from './useOperator';
import { t } from '../../i18n';
import { pickDocument } from '../../services/device/pickers';
import { announce } from '../../services/toasts';

interface Draft {
  name: string;
  bytes: Uint8Array;
  options: ImportOptions;
}

export interface CodeImport {
  /** The file under review, and what importing it would do. */
  draft?: Draft & { report: ImportReport };
  busy: boolean;
  error: Error | null;
  paste(text: string): void;
  pick(): void;
  correct(options: ImportOptions): void;
  confirm(onDone: () => void): void;
  discard(): void;
}

async function pickDraft(): Promise<Draft | undefined> {
  const file = await pickDocument();
  if (!file) return undefined;
  if (file.size > MAX_IMPORT_BYTES) throw new Error(t('admin.codes.tooLarge'));
  return { name: file.name, bytes: await file.read(), options: {} };
}

export function useCodeImport(id: string): CodeImport {
  const upload = useCatalogChange('POST /admin/rewards/:id/codes');
  const [draft, setDraft] = useState<CodeImport['draft']>();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (step: () => Promise<void>) => step(),
  });

  const post = ({ bytes, options }: Draft, dryRun: boolean): Promise<ImportReport> =>
    upload.mutateAsync({ params: { id }, query: { ...options, dryRun }, body: bytes });
  const review = async (next: Draft | undefined): Promise<void> =>
    setDraft(next && { ...next, report: await post(next, true) });

  return {
    draft,
    busy: isPending,
    error,
    paste: (text) =>
      mutate(() =>
        review({ name: t('admin.codes.pasted'), bytes: new TextEncoder().encode(text), options: {} }),
      ),
    pick: () => mutate(async () => review(await pickDraft())),
    correct: (options) =>
      mutate(() => review(draft && { ...draft, options: { ...draft.options, ...options } })),
    confirm: (onDone) =>
      mutate(async () => {
        if (!draft) return;
        announce('success', t('admin.codes.imported', { count: (await post(draft, false)).imported }));
        setDraft(undefined);
        onDone();
      }),
    discard() {
      setDraft(undefined);
      reset();
    },
  };
}
