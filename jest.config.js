const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const caller = { ...babelOptions.caller, supportsReactCompiler: true };
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/e2e/phone'],
    resolver: '<rootDir>/e2e/phone/resolver.js',
    cacheDirectory: '<rootDir>/.cache/jest',
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs', 'node'],
    transform: {
      '\\.([cm]?js|[jt]sx?|ttf|db|jpg)$': ['./e2e/phone/transform.js', { ...babelOptions, caller }],
    },
    transformIgnorePatterns: ['/node_modules/(@babel|@jest|jest-(?!expo)|lodash/|sharp/)'],
  };
};

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000 };
