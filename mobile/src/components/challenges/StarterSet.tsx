import type { ReactElement } from 'react';

import type { Starters } from '../../hooks/challenges/useStarterSet';
import { t } from '../../i18n';
import { dailyGoalOf } from '../../i18n/amounts';
import { kindLooks } from '../../theme/kinds';
import { colors } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Headline } from '../ui/Headline';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { Unloaded } from '../ui/Unloaded';

export function StarterSet({ offered, ticked, toggle, awaited }: Starters): ReactElement | null {
  if (awaited)
    return (
      <Card>
        <Unloaded query={awaited} />
      </Card>
    );
  if (offered.length === 0) return null;

  return (
    <Card>
      <Text variant="heading">{t('choosing.starter')}</Text>
      <Text variant="note">{t('choosing.starterHelp')}</Text>
      {offered.map((starter) => (
        <Tappable
          key={starter.id}
          role="checkbox"
          aria-checked={ticked.includes(starter)}
          onPress={() => toggle(starter.id)}
        >
          <Headline
            {...kindLooks[starter.kind]}
            title={starter.title}
            note={`${dailyGoalOf(starter)}\n${starter.reason}`}
          >
            <Icon
              name={ticked.includes(starter) ? 'checkbox' : 'square-outline'}
              size={24}
              color={colors.brand}
            />
          </Headline>
        </Tappable>
      ))}
    </Card>
  );
}
