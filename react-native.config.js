module.exports = {
  dependencies: {
    'react-native-notifications': {
      platforms: {
        android: {
          // The library's own expression reads `reactNativeHost`, which is null in the New Architecture.
          packageInstance: 'new RNNotificationsPackage(getApplication())',
        },
      },
    },
  },
};
