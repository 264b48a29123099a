import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';
import { Platform } from 'react-native';

import { createDevServices } from './createDevServices';
import { preserveHiddenScreenLayout } from './preview/preserveHiddenScreenLayout';

if (Platform.OS === 'web') preserveHiddenScreenLayout();
registerApp(createDevServices());
