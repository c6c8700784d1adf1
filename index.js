// Hermes has no `crypto`. This must load before any module that creates an id or a key.
import 'react-native-get-random-values';
import Config from 'react-native-config';
import { registerPhoneApp } from './src/phone/register-phone-app';
import { createReleaseEnvironment } from './src/phone/release-environment';

registerPhoneApp(createReleaseEnvironment(Config));
