import { badgeLevelsBetween, LEVELS_PER_BADGE } from '@fitness/domain/rules/level';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { space } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { IconDisc } from '../ui/IconDisc';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Props = { level: number };

/** The badges that the member has, and the next. */
export function BadgeStrip({ level }: Props): ReactElement {
  return (
    <Card>
      <Text variant="title">{t('settings.badges')}</Text>
      <Row wrap>
        {badgeLevelsBetween(0, level + LEVELS_PER_BADGE).map((badge) => (
          <View key={badge} style={styles.badge}>
            <IconDisc
              icon={badge <= level ? 'ribbon' : 'lock-closed'}
              accent={badge <= level ? 'amber' : 'grey'}
              size={48}
            />
            <Text variant="caption">{t('accounts.level', { level: badge })}</Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', gap: space.xs, minWidth: 64 } });
