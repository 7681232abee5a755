export const casting = {
  notification: 'Casting to {{tv}}',
  queued_one: 'Added to the queue',
  queued_other: 'Added {{count}} items to the queue',
  needsWifi: 'Join a Wi-Fi network to cast.',
  doubt: {
    speaker: '{{tv}} is a speaker, so there will be no picture',
    stream: '{{tv}} may not play this kind of stream',
    format: '{{tv}} may not play this format',
    https: '{{tv}} has failed on secure links before',
  },
  lost: {
    title: 'Lost touch with {{tv}}',
    advice: 'Check that the TV is on and on the same Wi-Fi. Retry goes on from where you were.',
  },
  refused: {
    play: "{{tv}} wouldn't carry on",
    pause: "{{tv}} wouldn't pause",
    stop: "{{tv}} wouldn't stop",
    seek: "{{tv}} wouldn't skip there",
    volume: "{{tv}} wouldn't change the volume",
    mute: "{{tv}} wouldn't change the sound",
    advice: "Try again, or use the TV's own remote.",
  },
  code: {
    scanBlocked: {
      title: "Sofabeam can't reach your network",
      advice: "Allow local-network access in your phone's settings.",
    },
    noWifi: { title: 'This phone is off Wi-Fi', advice: 'Join the same Wi-Fi as {{tv}} to carry on.' },
    timeout: { title: "{{tv}} didn't answer", advice: 'It may be busy or going to sleep. Check the TV and try again.' },
    unreachable: { title: "Couldn't reach {{tv}}", advice: 'Check that the TV is on and on the same Wi-Fi.' },
    refused: { title: '{{tv}} refused', advice: 'Close any menu or app that is open on the TV and try again.' },
    badReply: { title: "{{tv}}'s answer made no sense", advice: 'Switching the TV off and on usually helps.' },
    notAllowed: {
      title: "{{tv}} didn't allow this phone",
      advice: "Try again and choose Allow on the TV, or unblock this phone in the TV's settings.",
    },
    unsupportedFormat: {
      title: "{{tv}} can't play this format",
      advice: 'Screen mirroring shows whatever your phone can play.',
    },
    mediaUnreachable: {
      title: "{{tv}} couldn't load this",
      advice: "Check the TV's network connection and try again.",
    },
    playbackFailed: { title: "{{tv}} couldn't play this", advice: "The TV gave up and didn't say why." },
    neverStarted: {
      title: "{{tv}} hasn't started playing",
      advice: 'Check your TV: it may be asking you to allow this phone.',
    },
    resumeRefused: {
      title: "{{tv}} wouldn't skip to where you left off",
      advice: "It's playing from the start. Your place is still saved.",
    },
    fileUnavailable: {
      title: "Couldn't open this file",
      advice: 'It may be damaged, deleted or not yet downloaded to this phone.',
    },
  },
  cause: {
    refused: { title: 'The site refused this link', advice: 'It has expired, or works only on the page it came from.' },
    gone: { title: 'This video is gone', advice: 'The site no longer has it at this link.' },
    notMedia: {
      title: 'This link no longer leads to a video',
      advice: 'The site sends a web page instead, such as a sign-in.',
    },
    siteDown: { title: "The site isn't answering", advice: 'Check that your Wi-Fi has internet, or try later.' },
    noCors: { title: "This site doesn't allow Google Cast", advice: 'It lets this stream play only on its own pages.' },
    noHead: {
      title: 'This site turns {{tv}} away',
      advice: 'The TV checks a link before it plays, and the site refuses that check.',
    },
    https: {
      title: "{{tv}} couldn't open this secure link",
      advice: 'The link works, but many TVs cannot open https links over DLNA.',
    },
    format: { title: "{{tv}} can't play this format", advice: 'The link works, but the TV lacks a player for it.' },
  },
} as const;
