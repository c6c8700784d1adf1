// Debug builds load this file by name: see MainApplication.kt and AppDelegate.swift.
import '../../src/phone/polyfills';
import { registerPhoneApp } from '../../src/phone/register-phone-app';
import { createDevEnvironment } from './dev-environment';

registerPhoneApp(createDevEnvironment());
