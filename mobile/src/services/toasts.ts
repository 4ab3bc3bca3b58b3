import Toast from 'react-native-toast-message';

export function announce(type: 'success' | 'error', text: string): void {
  Toast.show({ type, text1: text, visibilityTime: type === 'error' ? 7000 : 4000 });
}

const UNDO_MS = 8000;

export function offerUndo(text: string, undo: () => void): void {
  Toast.show({ type: 'undo', text1: text, position: 'bottom', visibilityTime: UNDO_MS, props: { undo } });
}
