import { getServerUrl } from '@/lib/server-url';
import { registerServiceWorker } from '@/lib/service-worker';
import { registerApp } from '@/register-app';
import { createDeviceServices } from '@/services/app-services';

registerApp({
  ...createDeviceServices(),
  serverUrl: getServerUrl(),
  googleAuthorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
});
registerServiceWorker();
