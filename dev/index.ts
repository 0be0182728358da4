import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { registerApp } from '@/register-app';
import { createDeviceServices } from '@/services/app-services';

// A phone reaches the development servers at the host from which it loaded the bundle.
const { hostname } =
  Platform.OS === 'web' ? window.location : new URL(`http://${Constants.expoConfig?.hostUri}`);

registerApp({
  ...createDeviceServices(),
  serverUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`,
  googleAuthorizationEndpoint: `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_GOOGLE_PORT}/authorize`,
});
