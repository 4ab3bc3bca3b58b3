import { KIND_RULES, trackOf } from '@fitness/domain/rules/kinds';
import { readTypedNumber } from '@fitness/domain/rules/numbers';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { Log } from '@fitness/domain/schemas/progress';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLogging } from '../../hooks/progress/useLogging';
import { t } from '../../i18n';
import { amountOf } from '../../i18n/amounts';
import { formatInstant } from '../../i18n/dates';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Props = { challenge: Challenge; logs: Log[] };

export function LogCard({ challenge, logs }: Props): ReactElement {
  const actions = useLogging(challenge);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const { unit } = challenge;
  const { whole, max } = KIND_RULES[challenge.kind];
  const undoable = logs.filter(
    ({ track, source, undone }) => track === trackOf(challenge) && source === 'manual' && !undone,
  );

  async function submit(): Promise<void> {
    const { value, problem } = readTypedNumber(typed, { whole });
    if (problem) return setError(t(`common.numbers.${problem}`));
    if (value <= 0 || value > max) return setError(t('common.numbers.range', { max }));
    // Cleared first, so that a double tap logs once.
    setTyped('');
    if (!(await actions.log(value))) setTyped(typed);
  }

  return (
    <Card>
      <Field
        label={t('challenges.logLabel', { counted: unit })}
        inputMode={whole ? 'numeric' : 'decimal'}
        value={typed}
        error={error}
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={submit}
      />
      <Button label={t('challenges.log')} onPress={submit} />
      {undoable.map((log) => (
        <Row spread key={log.clientId}>
          <View>
            <Text variant="label">{amountOf(log.value, unit)}</Text>
            <Text variant="note">{formatInstant(log.occurredAt)}</Text>
          </View>
          <Button look="plain" label={t('common.undo')} onPress={() => actions.undo(log)} />
        </Row>
      ))}
    </Card>
  );
}
