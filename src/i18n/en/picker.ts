export const picker = {
  title: 'Choose a TV',
  rescan: 'Rescan',
  scanning: 'Looking on your Wi-Fi…',
  listening: 'TVs appear here as they come on',
  nearby: 'TVs nearby',
  protocol: { dlna: 'DLNA', cast: 'Google Cast', both: 'DLNA and Google Cast' },
  speaker: 'Speaker',
  lastUsed: 'Last used',
  connected: 'Connected',
  guide: { title: "Can't see your TV?", message: 'Open the Connect Guide' },
  disconnect: { title: 'Disconnect', message: 'Whatever is on the TV keeps playing' },
  mirrorOnly: {
    title: 'Screen mirroring only',
    message: "Doesn't take casts. Mirror your phone's screen to it instead.",
  },
  empty: {
    title: 'No TVs found',
    wifi: 'Join the same Wi-Fi network as your TV',
    access: 'Allow local-network access for Sofabeam',
    power: 'Switch the TV on: most hide while in standby',
  },
  denied: {
    title: 'Discovery is blocked',
    message: 'Sofabeam needs local-network access to find your TV. Allow it in Settings, then come back.',
  },
  blocked: {
    title: "Couldn't search this network",
    message:
      'This phone stopped the search. Switch off any VPN and check local-network access, or add the TV by its address.',
    partly: 'Some TVs may be missing',
    partlyMessage: 'This phone stopped the search for {{protocol}} TVs. You can still add one by its address.',
  },
  byAddress: {
    title: 'Add by address',
    hint: 'For networks that hide their TVs',
    message: "You'll find the IP address in the TV's network settings.",
    label: 'IP address',
    example: '192.168.1.20',
    submit: 'Connect',
    invalid: 'Enter four numbers with dots between them, such as 192.168.1.20.',
    silent: 'No TV answered at {{address}}. Check the address, and that the TV is on.',
  },
} as const;
