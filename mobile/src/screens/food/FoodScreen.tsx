import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement } from 'react';

import { AddFood } from '../../components/food/AddFood';
import { EditFood } from '../../components/food/EditFood';
import { Screen } from '../../components/ui/Screen';
import { useToday } from '../../hooks/progress/useToday';
import { t } from '../../i18n';

type Props = { route: { params?: { clientId?: string } } };

/** Adds a food, or with a `clientId` corrects one. */
export function FoodScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const listed = useToday().today?.foods.find(({ clientId }) => clientId === route.params?.clientId);
  // Kept as first found, so that saving or deleting it doesn't change the form on its way out.
  const [entry, setEntry] = useState(listed);
  if (listed && listed.clientId !== entry?.clientId) setEntry(listed);
  useLayoutEffect(() => {
    if (entry) navigation.setOptions({ title: t('food.editTitle') });
  }, [entry, navigation]);
  return <Screen>{entry ? <EditFood key={entry.clientId} entry={entry} /> : <AddFood />}</Screen>;
}
