import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Reloads the open screen when the app or its connection comes back. */
export function followAppState(): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active')),
    addNetworkStateListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export const isInView = () => AppState.currentState !== 'background';
