import { useState, type ReactElement } from 'react';

import { ImportPreview } from './ImportPreview';
import { useCodeImport } from '../../hooks/rewards/useCodeImport';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Failure } from '../ui/Failure';
import { Field } from '../ui/Field';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Props = { rewardId: string };

export function ImportCard({ rewardId }: Props): ReactElement {
  const importer = useCodeImport(rewardId);
  const [pasted, setPasted] = useState('');
  if (importer.draft)
    return <ImportPreview importer={importer} draft={importer.draft} onImported={() => setPasted('')} />;
  return (
    <Card>
      <Field
        multiline
        label={t('admin.codes.paste')}
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        value={pasted}
        onChangeText={setPasted}
      />
      <Row>
        <Button
          grow
          look="soft"
          label={t('admin.codes.pick')}
          disabled={importer.busy}
          onPress={importer.pick}
        />
        <Button
          grow
          label={t('admin.codes.preview')}
          busy={importer.busy}
          disabled={pasted.trim() === ''}
          onPress={() => importer.paste(pasted)}
        />
      </Row>
      <Text variant="note">{t('admin.codes.limits')}</Text>
      <Failure of={importer} />
    </Card>
  );
}
