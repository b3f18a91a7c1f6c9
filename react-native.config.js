module.exports = {
  dependencies: {
    // Its podspec needs RCT-Folly, which prebuilt React Native lacks. iOS uses nitro-image.
    '@bam.tech/react-native-image-resizer': { platforms: { ios: null } },
  },
};
