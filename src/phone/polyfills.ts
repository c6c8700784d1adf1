// Each entry imports this file first.

// Hermes has no `crypto`, which uuid and @noble/hashes need for random values.
import 'react-native-get-random-values';
// React Native's `URL` accepts any string. Firebase therefore takes the functions' region for a
// custom domain, and sends every callable to the wrong address.
import 'react-native-url-polyfill/auto';
