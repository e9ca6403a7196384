// Evaluates a compiled widget layout as the widget extension does: in a context that holds only the runtime's globals.
import vm from 'node:vm';

export interface SwiftUiNode {
  type: string;
  props: { text?: string; modifiers?: object[]; children?: SwiftUiNode | SwiftUiNode[] };
}

/** The substitutions in expo-widgets/metro.config.js. */
const STUB_NAMES = {
  expo: 'expo-stub',
  'expo-modules-core': 'expo-modules-core-stub',
  react: 'react-stub',
  'react/jsx-runtime': 'jsx-runtime-stub',
  'react-native': 'react-native-stub',
};

function loadRuntimeGlobals(): object {
  const runtimeGlobals = {};
  jest.isolateModules(() => {
    for (const [moduleName, stubName] of Object.entries(STUB_NAMES)) {
      jest.doMock(moduleName, () => jest.requireActual(`expo-widgets/bundle/${stubName}`));
    }
    Object.assign(
      runtimeGlobals,
      jest.requireActual('@expo/ui/swift-ui'),
      jest.requireActual('@expo/ui/swift-ui/modifiers'),
      jest.requireActual('expo-widgets/bundle/jsx-runtime-stub'),
    );
  });
  for (const moduleName of Object.keys(STUB_NAMES)) jest.dontMock(moduleName);
  return runtimeGlobals;
}

export function evaluateLayout(layoutSource: string, props: object, environment: object): SwiftUiNode {
  return vm.runInNewContext(`(${layoutSource})(props, environment)`, { ...loadRuntimeGlobals(), props, environment });
}

export function listTexts({ props }: SwiftUiNode): string[] {
  return props.text ? [props.text] : [props.children ?? []].flat().flatMap(listTexts);
}
