import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toasts {
  showSuccess(message: string, action?: ToastAction): void;
  showError(message: string, action?: ToastAction): void;
}

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 7_000;

function showToast(type: 'success' | 'error', message: string, action?: ToastAction): void {
  const visibilityTime = action || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type, text1: message, visibilityTime, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
}

const toasts: Toasts = {
  showSuccess: (message, action) => showToast('success', message, action),
  showError: (message, action) => showToast('error', message, action),
};

export function useToast(): Toasts {
  return toasts;
}
