import type { ImportReport } from '@fitness/domain/schemas/giftCodes';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { Notice } from '../ui/Notice';

type Props = { refused: ImportReport['refused'] };

const LINES_SHOWN = 200;
const REASONS_SHOWN = 50;

export function RefusedLines({ refused }: Props): ReactElement[] {
  const byReason = new Map<string, number[]>();
  for (const { line, reason } of refused) {
    if (!byReason.has(reason)) byReason.set(reason, []);
    byReason.get(reason)?.push(line);
  }
  return [...byReason].slice(0, REASONS_SHOWN).map(([reason, all]) => {
    const shown = all.slice(0, LINES_SHOWN).join(', ');
    const lines =
      all.length > LINES_SHOWN
        ? t('admin.codes.andMore', { lines: shown, count: all.length - LINES_SHOWN })
        : shown;
    return (
      <Notice key={reason} text={`${t('admin.codes.lines', { lines, count: all.length })}: ${reason}`} />
    );
  });
}
