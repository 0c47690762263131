// Under Node, tsconfig.json resolves @shopify/react-native-skia to this module: the library's
// headless build, which runs the same Skia on the CPU. `LoadSkiaWeb` must finish before it is used.
const headless = require('@shopify/react-native-skia/lib/commonjs/headless');

module.exports = {
  ...headless,
  get Skia() {
    return headless.getSkiaExports().Skia;
  },
};
