import { recordingStore, type Recording } from '../../stores/recordingStore';
import { useAccount } from '../accounts/useAccount';

/** This account's recording, if one is under way. */
export function useRecording(): Recording | null {
  const { userId } = useAccount();
  return recordingStore(({ recording }) => (recording?.userId === userId ? recording : null));
}
