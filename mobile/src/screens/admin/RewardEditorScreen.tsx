import { useState, type ReactElement } from 'react';

import { RewardForm } from '../../components/admin/RewardForm';
import { RewardTools } from '../../components/admin/RewardTools';

type Props = { route: { params?: { id?: string } } };

export function RewardEditorScreen({ route }: Props): ReactElement {
  const [id, setId] = useState(route.params?.id);
  return id ? <RewardTools id={id} /> : <RewardForm onCreated={setId} />;
}
