import Toast from 'react-native-toast-message';

export function announce(type: 'success' | 'error', text: string): void {
  Toast.show({ type, text1: text, visibilityTime: type === 'error' ? 7000 : 4000 });
}
