// expo-router/testing-library mocks Reanimated on import; @gorhom/bottom-sheet needs the real module.
require('expo-router/testing-library');
jest.dontMock('react-native-reanimated');
require('react-native-reanimated').setUpTests();

require('react-native-css-interop/dist/runtime/components');
require('react-native-css-interop/dist/runtime/native/styles').injectData(
  require(`${__dirname}/../../.expo/test-styles.json`),
);

// Jest has no layout engine, so lists measure a fixed phone-sized viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createMeasure = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createMeasure(844),
    measureFirstChildLayout: createMeasure(844),
    measureItemLayout: createMeasure(100),
  };
});

// The test renderer has no native view tags, by which a sheet identifies its scroll view.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// The preset's mock returns undefined, which would give every record the same id.
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
