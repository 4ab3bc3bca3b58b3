import { readTypedTime } from '@fitness/domain/rules/typedTime';
import { useState, type ReactElement } from 'react';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { Field } from './Field';
import { Row } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { usePermission } from '../../hooks/usePermission';
import { t } from '../../i18n';
import { formatTime } from '../../i18n/dates';
import { colors } from '../../theme/tokens';

type Props = { label: string; time: string | null; onChange: (time: string | null) => void };

/** A reminder's time, which can be typed or turned off. Setting one allows notifications. */
export function TimeRow({ label, time, onChange }: Props): ReactElement {
  const consent = usePermission('notifications');
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const finish = (chosen: string | null | undefined): void => {
    setError(chosen === undefined ? t('common.notATime') : undefined);
    if (chosen === undefined) return;
    setTyped(undefined);
    onChange(chosen);
    if (chosen) void consent.request();
  };
  return (
    <>
      <Tappable onPress={() => setTyped(time ?? '')}>
        <Row spread>
          <Text>{label}</Text>
          <Text variant="title" color={colors.brand}>
            {time ? formatTime(time) : t('common.off')}
          </Text>
        </Row>
      </Tappable>
      {typed !== undefined && (
        <ConfirmSheet
          title={label}
          action={t('common.save')}
          onConfirm={() => finish(readTypedTime(typed))}
          onClose={() => setTyped(undefined)}
        >
          <Field
            label={t('common.time')}
            keyboardType="numbers-and-punctuation"
            value={typed}
            error={error}
            onChangeText={setTyped}
          />
          {time && <Button look="plain" label={t('common.turnOff')} onPress={() => finish(null)} />}
        </ConfirmSheet>
      )}
    </>
  );
}
