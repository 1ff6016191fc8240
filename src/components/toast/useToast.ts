import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface Toasts {
  showSuccess(message: string): void;
  showError(message: string): void;
}

const SUCCESS_DURATION_MS = 3_000;
const ERROR_DURATION_MS = 7_000;

function showToast(type: 'success' | 'error', message: string): void {
  const visibilityTime = type === 'error' ? ERROR_DURATION_MS : SUCCESS_DURATION_MS;
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

const toasts: Toasts = {
  showSuccess: message => showToast('success', message),
  showError: message => showToast('error', message),
};

export function useToast(): Toasts {
  return toasts;
}
