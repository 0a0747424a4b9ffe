import 'expo-router/testing-library';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// Only Metro has `require.context`.
jest.mock('../../../mobile-app/src/routeFiles', () => ({
  routeFiles: require('expo-router/testing-library').getMockContext('mobile-app/app'),
}));

// Nothing is laid out here, so lists are told that they have a phone's screen to fill.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(60),
  };
});

require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
