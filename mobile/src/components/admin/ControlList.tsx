import type { TrailEntry } from '@fitness/domain/schemas/programme';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FiguresCard } from './FiguresCard';
import { useControl, useExport, useFigures, useTrail } from '../../hooks/rewards/useOperator';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/dates';
import { space } from '../../theme/tokens';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Failure } from '../ui/Failure';
import { PagedList } from '../ui/PagedList';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';

function entryCard({ actorName, action, subject, memberName, detail, at }: TrailEntry): ReactElement {
  const words = [
    t('admin.control.entry', {
      name: actorName,
      action: t(`admin.control.actions.${action}`),
      subject,
    }).trim(),
    memberName && t('admin.control.concerning', { name: memberName }),
  ];
  return (
    <Card style={styles.entry}>
      <Text variant="label">{words.filter(Boolean).join(' ')}</Text>
      <Text variant="note">{[detail, formatInstant(at)].filter(Boolean).join(' · ')}</Text>
    </Card>
  );
}

export function ControlList({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  const figures = useFigures().data;
  const pause = useControl('PUT /admin/pause');
  const csv = useExport();
  return (
    <PagedList
      pages={useTrail()}
      render={entryCard}
      blank={<Blank icon="document-text-outline" title={t('admin.control.noTrail')} />}
    >
      {children}
      {figures && (
        <>
          <FiguresCard figures={figures} />
          <Card>
            <Toggle
              label={t('admin.control.pauseAll')}
              on={figures.paused}
              busy={pause.isPending}
              onChange={(paused) => pause.mutate({ body: { paused } })}
            />
            <Failure of={pause} />
            <Button
              look="soft"
              label={t('admin.control.accounts')}
              onPress={() => navigation.navigate('Accounts')}
            />
            <Button
              look="soft"
              label={t('admin.control.export')}
              busy={csv.isPending}
              onPress={() => csv.mutate()}
            />
            <Failure of={csv} />
            <Text variant="note">{t('admin.control.stopCoinsHelp')}</Text>
          </Card>
          <Text variant="heading">{t('admin.control.trail')}</Text>
        </>
      )}
    </PagedList>
  );
}

const styles = StyleSheet.create({ entry: { gap: 0, padding: space.md } });
