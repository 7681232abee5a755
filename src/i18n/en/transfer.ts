export const transfer = {
  title: 'Wi-Fi Transfer',
  receive: { title: 'Receive files', on: 'Keep this screen open', off: 'Off' },
  open: 'On your computer, open',
  enterCode: 'and enter this code',
  copyAddress: 'Copy the address {{url}}',
  copied: 'Address copied',
  spokenCode: 'Code {{digits}}',
  uploads: 'Uploads',
  clear: 'Clear',
  clearFinished: 'Clear finished uploads from this list',
  progress: '{{done}} of {{total}}',
  receiving: 'Receiving {{name}}',
  saved: 'Saved to Imported',
  showFiles: 'Open Imported',
  failed: 'Failed',
  failures: {
    cancelled: 'Cancelled on the computer',
    interrupted: 'The connection broke. Send it again.',
    stopped: 'Wi-Fi Transfer was switched off',
    locked: 'The phone was locked or left Sofabeam',
    wifiLost: 'The Wi-Fi dropped. Send it again.',
    noSpace: 'Not enough space on this phone',
    notSaved: "Couldn't be saved. This phone may be out of space.",
  },
  waiting: {
    title: 'Waiting for files',
    message: 'Your computer must be on the same Wi-Fi. Files of up to 4 GB each land in Imported.',
  },
  idle: {
    title: 'Send files from a computer',
    message:
      "Videos, music and photos come over your Wi-Fi from any web browser. There's no cable and nothing to install.",
  },
  noWifi: {
    title: 'No Wi-Fi',
    message: 'Wi-Fi Transfer needs this phone and your computer on the same Wi-Fi network.',
  },
  restarted: { title: 'Your Wi-Fi changed', message: 'Use the address and the new code below.' },
  stoppedByLock: {
    title: 'Wi-Fi Transfer stopped',
    message: 'It stops when you lock the phone or leave Sofabeam. Switch it on to go on.',
  },
  lockedOut: {
    title: 'Too many wrong codes',
    message: 'No other computer can connect now. Switch Receive files off and on to get a new code.',
  },
  couldNotStart: {
    title: "Wi-Fi Transfer couldn't start",
    message: 'Check that this phone is still on Wi-Fi, then switch it on again.',
  },
  blocked: {
    title: 'Local network access is off',
    message: "Your computer can't reach this phone until you allow Sofabeam to use the local network.",
  },
  leaveQuestion: {
    title: 'Stop receiving?',
    message_one: "A file is still on its way. If you leave now, it won't be saved.",
    message_other: "{{count}} files are still on their way. If you leave now, they won't be saved.",
    confirm: 'Stop and leave',
  },
} as const;
