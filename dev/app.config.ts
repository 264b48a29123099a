import { expo as productionConfig } from '../app.json';

const { name, slug, scheme, orientation, userInterfaceStyle, experiments } = productionConfig;

/** This project root only serves JavaScript. Native settings come from the root's app.json. */
export default {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ['android', 'ios', 'web'],
  android: { package: productionConfig.android.package },
  ios: { bundleIdentifier: productionConfig.ios.bundleIdentifier },
  web: { output: 'single', favicon: '../assets/favicon.png' },
};
