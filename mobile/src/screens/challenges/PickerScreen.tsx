import type { ComponentProps, ReactElement } from 'react';

import { Picker } from '../../components/challenges/Picker';
import { Unloaded } from '../../components/ui/Unloaded';
import { useChoosing } from '../../hooks/challenges/useChoosing';

type Props = { route: { params?: ComponentProps<typeof Picker>['start'] } };

export function PickerScreen({ route }: Props): ReactElement {
  const { query, choosing } = useChoosing();
  return choosing ? <Picker choosing={choosing} start={route.params ?? {}} /> : <Unloaded query={query} />;
}
