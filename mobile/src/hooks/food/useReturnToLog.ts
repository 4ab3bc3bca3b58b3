import { useNavigation } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';

/** The returned function leaves after the next render, when the discard guard knows what was just saved. */
export function useReturnToLog(): () => void {
  const navigation = useNavigation();
  const [requests, request] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (requests > 0)
      navigation.navigate('Tabs', { screen: 'Today', params: { view: 'food' } }, { pop: true });
  }, [navigation, requests]);
  return request;
}
