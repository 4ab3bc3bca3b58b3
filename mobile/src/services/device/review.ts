import { isAvailableAsync, requestReview } from 'expo-store-review';

/** The system decides whether its prompt shows, and how often. A browser has none. */
export function askForReview(): void {
  isAvailableAsync()
    .then((available) => (available ? requestReview() : undefined))
    .catch(() => undefined);
}
