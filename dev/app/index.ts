import { registerRootComponent } from 'expo';
import { createApp } from '@/app/create-app';

registerRootComponent(createApp());
