/* eslint-env jest */
// Each of these libraries ships its own mock for Jest.
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The library's mock renders a modal in place, which is inside the content that an open sheet hides.
jest.mock('@gorhom/bottom-sheet', () => {
  const { Portal, PortalProvider } = require('@gorhom/portal');
  const mock = require('@gorhom/bottom-sheet/mock');
  return {
    ...mock,
    BottomSheetModalProvider: PortalProvider,
    BottomSheetModal: props => (
      <Portal>
        <mock.BottomSheetModal {...props} />
      </Portal>
    ),
  };
});
