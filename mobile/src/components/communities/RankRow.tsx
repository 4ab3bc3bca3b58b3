import type { BoardRow } from '@fitness/domain/schemas/leaderboard';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { accents, colors, space } from '../../theme/tokens';
import { Avatar } from '../accounts/Avatar';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

type Props = { row: BoardRow; isOwn?: boolean };

export function RankRow({ row: { rank, displayName, avatarUrl, xp }, isOwn }: Props): ReactElement {
  return (
    <Card style={[styles.row, isOwn && styles.own]}>
      <Text
        variant="heading"
        role={undefined}
        centred
        color={rank <= 3 ? accents.amber.text : colors.muted}
        style={styles.rank}
      >
        {rank.toLocaleString()}
      </Text>
      <Avatar url={avatarUrl} />
      <Text variant="title" style={styles.name}>
        {isOwn ? `${displayName} (${t('leaderboard.you')})` : displayName}
      </Text>
      <Pill accent="indigo" label={t('common.xp', { count: xp })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  own: { backgroundColor: accents.indigo.tint },
  rank: { minWidth: 24, flexShrink: 0 },
  name: { flex: 1, minWidth: 0 },
});
