import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AudioEngine } from '@/lib/audio/audio-engine';
import { deviceAudioEngine } from '@/lib/audio/device-audio-engine';
import { createNetworkMonitor } from '@/lib/network';
import type { Observable } from '@/lib/observable';
import { sqliteDriver } from '@/lib/sqlite/driver';
import type { KeyValueStorage } from './preferences/preference';

interface DeviceServices {
  sqliteDriver: typeof sqliteDriver;
  storage: KeyValueStorage;
  /** True while the device has a network connection. */
  network: Observable<boolean>;
  audioEngine: AudioEngine;
}

/** Everything outside the app that it depends on. */
export interface AppServices extends DeviceServices {
  serverUrl: string;
  googleAuthorizationEndpoint: string;
}

export function createDeviceServices(): DeviceServices {
  return {
    sqliteDriver,
    storage: AsyncStorage,
    network: createNetworkMonitor(),
    audioEngine: deviceAudioEngine,
  };
}
