export const notices = {
  notSaved: "Couldn't save that. Free up some space on this phone and try again.",
  unexpected: 'Something went wrong. Try again.',
  unreadable: {
    message: "Some saved items couldn't be read ({{places}}). Everything else is safe.",
    elsewhere: 'Other',
    places: {
      history: 'History',
      recentSites: 'Recent sites',
      queue: 'Queue',
      queueCursor: 'Queue',
      cast: 'Queue',
      devices: 'TVs',
      settings: 'Settings',
      files: 'My Documents',
      folders: 'My Documents',
      voiceMemos: 'Voice Memos',
      drafts: 'Unfinished recordings',
    },
  },
} as const;
