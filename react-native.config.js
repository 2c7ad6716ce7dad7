module.exports = {
  dependencies: {
    // Android prints over Bluetooth Classic. On iOS that library reaches only MFi accessories.
    'react-native-bluetooth-classic': {platforms: {ios: null}},
    // iOS prints over Bluetooth LE. On Android that library would add location permissions.
    'react-native-ble-manager': {platforms: {android: null}},
  },
};
