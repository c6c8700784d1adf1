const resolveReactNative = require('@react-native/jest-preset/jest/resolver');

// `@firebase/auth` has `getReactNativePersistence` only in its React Native build.
const PHONE_BUILD_PATTERN = /^(react-native|@react-native|@firebase\/auth)/;

// Firestore needs its gRPC build here, and most other packages publish CommonJS only for Node.
const NODE_CONDITIONS = ['node', 'require', 'default'];

module.exports = (request, options) =>
  resolveReactNative(
    request,
    PHONE_BUILD_PATTERN.test(request)
      ? options
      : { ...options, conditions: NODE_CONDITIONS },
  );
