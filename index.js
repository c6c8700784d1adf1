import './src/phone/polyfills';
import Config from 'react-native-config';
import { registerPhoneApp } from './src/phone/register-phone-app';
import { createReleaseEnvironment } from './src/phone/release-environment';

registerPhoneApp(createReleaseEnvironment(Config));
