import { create } from 'zustand';

interface Toast {
  message: string;
  tone: 'success' | 'info' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast['tone'] = 'success', action?: Toast['action']): void {
  useToast.setState({ toast: { message, tone, action } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
