export const guides = {
  title: 'Guides',
  connect: { title: 'Connect Guide', summary: 'Get your TV to show up in Sofabeam', finish: 'Find my TV' },
  mirroring: { title: 'Mirroring Guide', summary: "Show your whole screen when casting won't do", finish: 'Done' },
  stepOf: 'Step {{step}} of {{total}}',
  next: 'Next',
  previous: 'Previous',
  yourPhone: 'Your phone',
  phones: { iphone: 'iPhone', android: 'Android', samsung: 'Samsung' },
  namesVary: 'Menu names vary by model and year.',
  steps: {
    sameWifi: {
      title: 'Join the same Wi-Fi',
      text: 'Your phone and your TV must be on one network. A TV with a cable to the same router counts too.',
      tip: 'Guest networks, hotel Wi-Fi and VPNs usually keep devices apart.',
    },
    wakeTv: {
      title: 'Switch the TV on',
      text: 'Most TVs hide while in standby. Wait for the home screen, then give it a moment to join the network.',
      tip: 'With a Chromecast, choose the HDMI input that it is plugged into.',
    },
    allowAccess: {
      title: 'Let Sofabeam look around',
      text: 'If your phone asks about devices on your local network, choose Allow. That is how Sofabeam finds TVs.',
      tip: "Said no before? Turn it on under Sofabeam in your phone's settings.",
    },
    pickTv: {
      title: 'Choose your TV',
      text: 'Tap “Not connected” at the top of any tab, then tap your TV. Sofabeam remembers it for next time.',
      tip: "Not in the list? “Add by address” takes the IP address from the TV's network settings.",
    },
    acceptOnTv: {
      title: 'Say yes on the TV',
      text: 'Some TVs ask before they take a first cast from a new phone. Keep the remote near, and choose Allow.',
      tip: 'If nothing plays, look at the TV: the question may still be waiting.',
    },
    stillMissing: {
      title: 'Still no TV?',
      text: "Switch the TV off and on, then look up its make here. Some need a setting changed, and some can't take casts.",
      tip: '$t(guides.namesVary)',
    },
    airPlayTv: {
      title: 'Check for AirPlay',
      text: 'An iPhone or iPad mirrors to an Apple TV, or to a TV with AirPlay, on the same Wi-Fi.',
      tip: 'Many Samsung TVs from 2018, LG TVs from 2019 and Rokus have AirPlay. A Chromecast does not.',
    },
    controlCenter: {
      title: 'Open Control Center',
      text: 'Swipe down from the top right corner of the screen.',
      tip: 'On an iPhone with a Home button, swipe up from the bottom edge.',
    },
    screenMirroring: {
      title: 'Tap Screen Mirroring',
      text: 'Its button shows two overlapping rectangles. Then choose your TV from the list.',
      tip: "No TV in the list? Turn on AirPlay in the TV's settings. Menu names vary by model.",
    },
    airPlayCode: {
      title: 'Type the code',
      text: 'If the TV shows a code, type it on your phone. Your screen then appears on the TV.',
      tip: 'Everyone in the room sees what you see, so close anything private first.',
    },
    stopAirPlay: {
      title: 'Watch, then stop',
      text: 'Play your video with the phone on its side. To finish, tap Screen Mirroring again, then Stop Mirroring.',
      tip: "Some copy-protected videos mirror as a black picture. Use that service's own TV app for those.",
    },
    castTv: {
      title: 'Check for Google Cast',
      text: 'An Android phone mirrors to a Chromecast, a Google TV or a TV with Cast built in, on the same Wi-Fi.',
      tip: 'A Roku or a Fire TV needs a phone with Miracast. The Samsung steps show how that goes.',
    },
    googleHome: {
      title: 'Open Google Home',
      text: 'Find your TV among the devices in the Google Home app, and tap it.',
      tip: 'Many phones have a shortcut: a Cast tile in Quick Settings. Its name varies by model.',
    },
    castScreen: {
      title: 'Tap Cast my screen',
      text: 'Confirm with Cast screen. Everyone in the room then sees what you see.',
      tip: 'If mirroring drops at once, allow Google Play services to use the microphone.',
    },
    stopCast: {
      title: 'Watch, then stop',
      text: 'Play your video with the phone on its side. To finish, go back to Google Home and tap Stop mirroring.',
      tip: '$t(guides.steps.stopAirPlay.tip)',
    },
    miracastTv: {
      title: 'Get the TV ready',
      text: 'A Galaxy mirrors with Smart View to a TV with Miracast, as most Samsung and LG TVs and Rokus have.',
      tip: 'On a Fire TV, first open Settings › Display & Sounds › Enable Display Mirroring.',
    },
    smartView: {
      title: 'Tap Smart View',
      text: 'Swipe down from the top of the screen to open Quick Settings, and find it among the buttons.',
      tip: 'It is also under Settings › Connected devices. Menu names vary by model.',
    },
    smartViewTv: {
      title: 'Choose your TV',
      text: 'Tap it in the list, and accept on the TV if it asks. Everyone in the room then sees what you see.',
      tip: 'To list a Chromecast, some phones need a switch under Smart View › Settings › Labs.',
    },
    stopSmartView: {
      title: 'Watch, then stop',
      text: 'Play your video with the phone on its side. To finish, open Smart View and tap Disconnect.',
      tip: '$t(guides.steps.stopAirPlay.tip)',
    },
  },
  yourTv: 'What works with your TV',
  casts: 'Takes casts',
  mirrorsOnly: 'Screen mirroring only',
  openMirroring: 'Open the Mirroring Guide',
  makes: {
    samsung: {
      name: 'Samsung',
      advice:
        'Choose Allow when the TV asks about your phone. If you refused once, look for it under Settings › General › External Device Manager › Device Connection Manager › Device List.',
    },
    lg: {
      name: 'LG',
      advice:
        'Sets from 2024 have Google Cast, and older webOS sets appear over DLNA. If yours is missing, switch it off and on.',
    },
    sony: {
      name: 'Sony',
      advice:
        'Sets with Google TV or Android TV have Cast built in. On others, turn on Settings › Network › Home Network Setup › Renderer, and allow your phone under Renderer Access Control.',
    },
    google: {
      name: 'Chromecast and Google TV',
      advice:
        'Google Cast is built in, on Android TV too. Once it is set up on your Wi-Fi, there is nothing to turn on.',
    },
    roku: {
      name: 'Roku',
      advice:
        "Sofabeam can't cast to a Roku. To mirror an iPhone, turn on Settings › Apple AirPlay and HomeKit on the Roku, if your model has it. From an Android phone with Miracast, start mirroring and accept on the TV.",
    },
    fireTv: {
      name: 'Fire TV',
      advice:
        "Sofabeam can't cast to a Fire TV as it is sold. For an Android phone with Miracast, open Settings › Display & Sounds › Enable Display Mirroring; a model without that can't mirror. An iPhone needs a model with AirPlay, or a receiver app.",
    },
    appleTv: {
      name: 'Apple TV',
      advice:
        "Sofabeam can't cast to an Apple TV, which uses AirPlay. Use Screen Mirroring from an iPhone or iPad. Android phones can't mirror to it by themselves.",
    },
  },
  drawn: {
    allow: 'Allow',
    notConnected: 'Not connected',
    tvName: 'Living Room',
    castScreen: 'Cast my screen',
    smartView: 'Smart View',
    stopAirPlay: 'Stop Mirroring',
    stopCast: 'Stop mirroring',
    stopSmartView: 'Disconnect',
  },
} as const;
