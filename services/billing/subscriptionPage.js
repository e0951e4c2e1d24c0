// The store's own page for managing a subscription.
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

export const openSubscriptionPage = () =>
  openURL(
    Platform.OS === 'android'
      ? 'https://play.google.com/store/account/subscriptions'
      : 'https://apps.apple.com/account/subscriptions',
  );
