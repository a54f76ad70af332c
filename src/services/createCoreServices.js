import AsyncStorage from '@react-native-async-storage/async-storage';
import { createApiService } from './ApiService';
import { createAuthService } from './AuthService';
import { createDatabaseService } from './DatabaseService';
import { subscribeToConnectivity } from './NetworkService';
import { createStorageService } from './StorageService';

/** Returns the services that every entry point shares. Each adds its own adapters. */
export function createCoreServices(firebase) {
  return {
    api: createApiService(firebase),
    auth: createAuthService(firebase),
    database: createDatabaseService(firebase),
    network: { subscribe: subscribeToConnectivity },
    storage: createStorageService(AsyncStorage),
  };
}
