import { CODE_FIELDS, DATE_ORDERS, NO_COLUMN } from '@fitness/domain/rules/giftCodes';
import type { ReactElement } from 'react';

import { RefusedLines } from './RefusedLines';
import type { CodeImport } from '../../hooks/rewards/useCodeImport';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/dates';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Choices } from '../ui/Choices';
import { Fact } from '../ui/Fact';
import { Failure } from '../ui/Failure';
import { MenuChip } from '../ui/MenuChip';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';

type Props = { importer: CodeImport; draft: NonNullable<CodeImport['draft']>; onImported: () => void };

export function ImportPreview({
  importer,
  draft: { name, options, report },
  onImported,
}: Props): ReactElement {
  const { question, columns, mapping, imported, duplicates, refused, expiringSoon, voided } = report;
  const columnName = (column: number): string =>
    column === NO_COLUMN
      ? t('admin.codes.noColumn')
      : columns[column] || t('admin.codes.column', { number: column + 1 });
  const leftOut = columns.filter((heading, column) => heading && !Object.values(mapping).includes(column));
  return (
    <Card>
      <Text variant="heading">{name}</Text>
      {question ? (
        <Notice accent="amber" icon="help-circle" text={t(`admin.codes.questions.${question}`)} />
      ) : (
        <Text variant="title">
          {t('admin.codes.summary', { imported, duplicates, refused: refused.length })}
        </Text>
      )}
      {(question === 'dateOrder' || options.dateOrder) && (
        <Row wrap>
          <Choices
            values={DATE_ORDERS}
            value={options.dateOrder}
            labelOf={(order) => t(`admin.codes.dateOrders.${order}`)}
            onChange={(dateOrder) => importer.correct({ dateOrder })}
          />
        </Row>
      )}
      <Text variant="label">{t('admin.codes.columns')}</Text>
      <Row wrap>
        {CODE_FIELDS.map((field) => (
          <MenuChip
            key={field}
            title={t(`admin.codes.fields.${field}`)}
            label={`${t(`admin.codes.fields.${field}`)}: ${columnName(mapping[field])}`}
            values={[NO_COLUMN, ...columns.keys()].map(String)}
            value={String(mapping[field])}
            labelOf={(column) => columnName(Number(column))}
            onChange={(column) => importer.correct({ ...mapping, [field]: Number(column) })}
          />
        ))}
      </Row>
      {leftOut.length > 0 && (
        <Text variant="note">{t('admin.codes.leftOut', { columns: leftOut.join(', ') })}</Text>
      )}
      {voided > 0 && (
        <Toggle
          label={t('admin.codes.reuseVoided', { count: voided })}
          on={options.reuseVoided ?? false}
          busy={importer.busy}
          onChange={(reuseVoided) => importer.correct({ reuseVoided })}
        />
      )}
      {report.sample.map(({ line, masked, hasPin, expiresOn }) => (
        <Fact
          key={line}
          label={t('admin.codes.lines', { lines: line, count: 1 })}
          value={[
            masked,
            hasPin && t('admin.codes.withPin'),
            expiresOn && formatDay(expiresOn, { dateStyle: 'medium' }),
          ]
            .filter(Boolean)
            .join(' · ')}
        />
      ))}
      {expiringSoon > 0 && (
        <Notice accent="amber" icon="time" text={t('admin.codes.expiringSoon', { count: expiringSoon })} />
      )}
      {!question && <RefusedLines refused={refused} />}
      <Failure of={importer} />
      {question === 'columns' && (
        <Button
          label={t('admin.codes.confirmColumns')}
          busy={importer.busy}
          onPress={() => importer.correct(mapping)}
        />
      )}
      {imported > 0 && (
        <Button
          label={t('admin.codes.import', { count: imported })}
          busy={importer.busy}
          onPress={() => importer.confirm(onImported)}
        />
      )}
      <Button look="soft" label={t('admin.codes.discard')} onPress={importer.discard} />
    </Card>
  );
}
