const { View } = require('react-native');

/** Exposes its props: read `source` and `cachePolicy`, and use `fireEvent(image, 'error')`. */
function Image(imageProps) {
  return <View {...imageProps} />;
}

Image.clearDiskCache = jest.fn();
Image.clearMemoryCache = jest.fn();
Image.loadAsync = jest.fn(async () => ({ release: jest.fn() }));

module.exports = { Image };
