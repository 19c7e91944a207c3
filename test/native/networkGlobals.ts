// The Jest preset skips the start-up code that installs these classes. axios looks for them when it is imported.
globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.WebSocket = jest.requireActual('react-native/Libraries/WebSocket/WebSocket').default;
