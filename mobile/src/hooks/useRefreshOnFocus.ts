import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Tabs stay mounted, so coming back to one is its only cue to read again. */
export function useRefreshOnFocus(refetch: (options: { cancelRefetch: boolean }) => unknown): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
