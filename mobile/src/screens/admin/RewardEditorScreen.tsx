import { useState, type ReactElement } from 'react';

import { RewardForm } from '../../components/admin/RewardForm';
import { RewardTools } from '../../components/admin/RewardTools';
import { useTitle } from '../../hooks/useTitle';
import { t } from '../../i18n';

type Props = { route: { params?: { id?: string } } };

export function RewardEditorScreen({ route }: Props): ReactElement {
  const [id, setId] = useState(route.params?.id);
  useTitle(t(id ? 'admin.catalog.editor' : 'admin.catalog.create'));
  return id ? <RewardTools id={id} /> : <RewardForm onCreated={setId} />;
}
