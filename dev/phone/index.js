// Debug builds load this file by name: see MainApplication.kt and AppDelegate.swift.
import 'react-native-get-random-values';
import { registerPhoneApp } from '../../src/phone/register-phone-app';
import { createDevEnvironment } from './dev-environment';

registerPhoneApp(createDevEnvironment());
