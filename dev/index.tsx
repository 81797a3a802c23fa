import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { DevApp } from './DevApp';
import './preview.css';

registerRootComponent(DevApp);
