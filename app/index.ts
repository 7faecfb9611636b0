import { registerRootComponent } from 'expo';
import { phoneAdapters } from '@/adapters';
import { secureApiAddress } from '@/adapters/api-address';
import { createApp } from '@/app/create-app';

registerRootComponent(createApp(secureApiAddress(process.env.EXPO_PUBLIC_API_URL), phoneAdapters));
