import { TurboModuleRegistry } from 'react-native';

const nativeModule = { setString: jest.fn(), addListener: jest.fn(), removeListeners: jest.fn() };
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule);
const { systemClipboard } = jest.requireActual('./clipboard');

it('passes the text to the native module unchanged', () => {
  systemClipboard.copyText(' *Hola*\n🌻');

  expect(nativeModule.setString).toHaveBeenCalledWith(' *Hola*\n🌻');
});
