/** Loads a fresh copy of a module that reads `Platform` at import, such as `{ OS: 'android' }`. */
export function loadOnPlatform(platformFields, loadModule) {
  let moduleExports;
  jest.isolateModules(() => {
    const { Platform } = require('react-native');
    for (const [name, value] of Object.entries(platformFields)) {
      Object.defineProperty(Platform, name, { value });
    }
    moduleExports = loadModule();
  });
  return moduleExports;
}
