module.exports = {
  dependencies: {
    // Its podspec needs RCT-Folly, which prebuilt React Native lacks. iOS uses nitro-image.
    '@bam.tech/react-native-image-resizer': { platforms: { ios: null } },
    // iOS records a patrol through background location.
    'react-native-background-actions': { platforms: { ios: null } },
    // It is only used to read Android's free space.
    'react-native-file-access': { platforms: { ios: null } },
  },
};
