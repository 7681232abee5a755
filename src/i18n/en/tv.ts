export const tv = {
  chip: { none: 'Not connected', connecting: 'Connecting…', hint: 'Opens the list of TVs' },
  state: {
    idle: 'Ready',
    connecting: 'Connecting…',
    loading: 'Loading…',
    playing: 'Playing',
    showing: 'On the TV',
    paused: 'Paused',
    stopped: 'Stopped',
    error: 'Problem',
  },
  openRemote: 'Open the Remote: {{title}}',
  noWifi: { title: 'No Wi-Fi', message: 'Casting needs this phone and your TV on the same Wi-Fi network.' },
} as const;
