import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { dependencies } from '../../../package.json';
import { createPhoneTcp } from '../../fakes/tcpSocketsModule';

const read = (file) =>
  readFileSync(new URL(`../../../node_modules/react-native-tcp-socket/${file}`, import.meta.url), 'utf8');
const java = (name) => read(`android/src/main/java/com/asterinet/react/tcpsocket/${name}.java`);

const calls = {
  listen: ['number', 'object'],
  close: ['number'],
  startTLS: ['number', 'object'],
  connect: ['number', 'string', 'number', 'object'],
  setNoDelay: ['number', 'boolean'],
  write: ['number', 'string', 'number'],
  pause: ['number'],
  resume: ['number'],
  destroy: ['number'],
};
const events = ['listening', 'connection', 'connect', 'data', 'written', 'end', 'close', 'error'];
const eventFields = ['id', 'info', 'localPort', 'remoteAddress', 'msgId'];
const options = ['host', 'port', 'connectTimeout', 'rejectUnauthorized'];

const nativeTypes = {
  number: /\b(int|Integer|NSNumber)\b/,
  string: /\b(String|NSString)\b/,
  boolean: /\b(boolean|BOOL)\b/,
  object: /\b(ReadableMap|NSDictionary)\b/,
};
const typeOf = (parameter) => Object.keys(nativeTypes).find((type) => nativeTypes[type].test(parameter));

const systems = {
  android: {
    parameters: (call) =>
      java('TcpSocketModule')
        .match(new RegExp(`@ReactMethod\\s+public void ${call}\\((.*)\\)`))[1]
        .split(','),
    emitter: java('TcpEventListener'),
    sockets: java('TcpSocketClient') + java('TcpSocketServer'),
    negativeIds: 'return -clientSocketIds.incrementAndGet()',
  },
  ios: {
    parameters: (call) =>
      read('ios/TcpSockets.m')
        .match(new RegExp(`RCT_EXPORT_METHOD\\(${call}\\s*:([^{]*)`))[1]
        .split(':'),
    emitter: read('ios/TcpSockets.m'),
    sockets: read('ios/TcpSocketClient.m') + read('ios/TcpSockets.m'),
    negativeIds: 'return @(-(++_counter))',
  },
};

test('the library is pinned to the version whose source the adapter and its fake follow', () => {
  expect([dependencies['react-native-tcp-socket'], JSON.parse(read('package.json')).version]).toEqual([
    '6.4.7',
    '6.4.7',
  ]);
});

test('the adapter has only the calls and events that are checked here', () => {
  const { native } = createPhoneTcp();
  expect(Object.entries(native.module).map(([name, call]) => [name, call.length])).toEqual(
    Object.entries(calls).map(([name, types]) => [name, types.length]),
  );
  expect(native.events.eventNames()).toEqual(events);
});

describe.each(Object.entries(systems))(
  'the native module on %s',
  (_, { parameters, emitter, sockets, negativeIds }) => {
    const missingFrom = (source, names) => names.filter((name) => !source.includes(`"${name}"`));

    test('exports each call with the arguments that it is given', () => {
      expect(Object.fromEntries(Object.keys(calls).map((call) => [call, parameters(call).map(typeOf)]))).toEqual(calls);
    });

    test('names the same events, fields and options', () => {
      expect(missingFrom(emitter, [...events, ...eventFields])).toEqual([]);
      expect(missingFrom(sockets, options)).toEqual([]);
    });

    test('numbers accepted sockets below zero, clear of ours', () => {
      expect(sockets).toContain(negativeIds);
    });
  },
);
