export const settings = {
  title: 'Settings',
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  casting: 'Casting',
  autoConnect: { title: 'Auto-connect', message: 'Connect to your last TV when Sofabeam opens' },
  clearHistory: {
    title: 'Clear history',
    holds_zero: 'Your recent sites',
    holds_one: '1 video and your recent sites',
    holds_other: '{{count}} videos and your recent sites',
    empty: 'Nothing to clear',
  },
  storage: {
    title: 'Storage used',
    free: '{{size}} free on this phone',
    files_one: '1 file',
    files_other: '{{count}} files',
    kinds: { video: 'Videos', audio: 'Music', photo: 'Photos', memo: 'Voice memos', other: 'Other' },
    empty: 'Whatever you record or import is counted here.',
    failed: "Couldn't add up your files",
  },
  about: {
    title: 'About',
    row: 'About Sofabeam',
    hint: 'Version, privacy and credits',
    name: 'Sofabeam',
    tagline: 'From your phone to your TV',
    version: 'Version {{version}}',
  },
  privacy: {
    title: 'Privacy',
    collecting: {
      title: 'Nothing is sent to us',
      text: 'Sofabeam has no account, no ads, no analytics and no online service of its own.',
    },
    keeping: {
      title: 'Kept on this phone',
      text: 'Your history, recent sites, TVs, settings and files are stored on this phone. A backup of an iPhone or iPad includes the files in My Documents.',
    },
    browsing: {
      title: 'Websites see your visits',
      text: "As in any browser, sites can set cookies, which Clear history leaves in place. Searches go to DuckDuckGo. Sofabeam also asks a video's site for its picture and length, and whether its link still works.",
    },
    casting: {
      title: 'Your TV sees what you cast',
      text: "It gets the link, title and picture, and its maker's privacy terms apply there. Your own files go straight to it over your Wi-Fi, with no encryption beyond the network's own.",
    },
    transfer: {
      title: 'Wi-Fi Transfer needs your code',
      text: "A computer can send files only while you have it switched on, and can't read yours. It too relies on your Wi-Fi's encryption.",
    },
    permissions: {
      title: 'Asked for when first needed',
      text: "You can take back access to the camera, the microphone and your media library in your phone's settings.",
    },
  },
  credits: {
    title: 'Open-source credits',
    hint: 'The projects that Sofabeam is built on',
    intro: 'Sofabeam is built on these projects, with thanks. Each opens its own page, with its authors and licence.',
  },
} as const;
