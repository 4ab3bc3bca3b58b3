import { toggled } from '@fitness/domain/rules/lists';
import { MAX_BULK, QUEUE_VIEWS, type QueueView } from '@fitness/domain/schemas/queue';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { BulkDock } from './BulkDock';
import { RequestCard } from './RequestCard';
import { useFigures, useQueue } from '../../hooks/rewards/useOperator';
import { useDebounced } from '../../hooks/useDebounced';
import { useJustShifted } from '../../hooks/useJustShifted';
import { t } from '../../i18n';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';
import { ChipRow } from '../ui/ChipRow';
import { Choices } from '../ui/Choices';
import { FigureCard } from '../ui/FigureCard';
import { Notice } from '../ui/Notice';
import { PagedList } from '../ui/PagedList';
import { Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';

export function QueueList({ children }: PropsWithChildren): ReactElement {
  const [view, setView] = useState<QueueView>('pending');
  const [search, setSearch] = useState('');
  const [ticked, setTicked] = useState<string[]>([]);
  const queue = useQueue(view, useDebounced(search));
  const figures = useFigures().data;
  const hasMoved = useJustShifted(queue.data);
  // Only what is on show can be acted on.
  const pending = queue.data?.filter(({ status }) => status === 'pending') ?? [];
  const selected = pending.filter(({ id }) => ticked.includes(id));
  const labelOf = (value: QueueView): string =>
    t(`admin.queue.views.${value}`) +
    (value === 'problems' && figures?.problems ? ` (${figures.problems})` : '');
  return (
    <>
      <PagedList
        pages={queue}
        render={(request) => (
          <RequestCard
            request={request}
            selected={ticked.includes(request.id)}
            hasMoved={hasMoved}
            onSelect={() => setTicked(toggled(ticked, request.id).slice(0, MAX_BULK))}
          />
        )}
        blank={
          view === 'pending' && search === '' ? (
            <Blank
              icon="checkmark-done-outline"
              title={t('admin.queue.empty')}
              help={t('admin.queue.emptyHelp')}
            />
          ) : (
            <Blank icon="search-outline" title={t('admin.queue.noMatch')} />
          )
        }
      >
        {children}
        {figures?.paused && <Notice accent="amber" icon="pause-circle" text={t('admin.queue.paused')} />}
        {figures && (
          <Row>
            <FigureCard
              icon="time"
              accent="amber"
              value={figures.pending}
              caption={t('admin.control.pending')}
            />
            <FigureCard
              icon="alert-circle"
              accent="red"
              value={figures.lowStock.length}
              caption={t('admin.control.lowStock')}
            />
          </Row>
        )}
        <SearchField label={t('admin.queue.search')} value={search} onChange={setSearch} />
        <ChipRow>
          <Choices values={QUEUE_VIEWS} value={view} labelOf={labelOf} onChange={setView} />
        </ChipRow>
        {pending.length > 1 && (
          <Row>
            <Button
              look="plain"
              label={t(selected.length > 0 ? 'admin.queue.selectNone' : 'admin.queue.selectAll')}
              onPress={() =>
                setTicked(selected.length > 0 ? [] : pending.slice(0, MAX_BULK).map(({ id }) => id))
              }
            />
          </Row>
        )}
      </PagedList>
      <BulkDock selected={selected} onDone={() => setTicked([])} />
    </>
  );
}
