import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { joinNonEmpty } from './text.utils';

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 7000;

export interface ToastContent {
  type: 'success' | 'error';
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'custom',
    props: content,
    visibilityTime: content.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  });
  AccessibilityInfo.announceForAccessibility(joinNonEmpty([content.title, content.message], '. '));
}
