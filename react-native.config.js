module.exports = {
  dependencies: {
    // On iOS it puts the app's audio under the mute switch as it loads, which would silence the siren.
    'react-native-volume-manager': { platforms: { ios: null } },
  },
};
