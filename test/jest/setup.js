const fc = require('fast-check');
const { setUpTests } = require('react-native-reanimated');
const WebSocket = require('ws');

global.WebSocket = WebSocket;

setUpTests();

fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 240280) });
