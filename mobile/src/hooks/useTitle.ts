import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** Names the page after its subject, once that has loaded. */
export function useTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}
