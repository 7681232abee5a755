export const castTab = {
  title: 'Cast',
  website: { title: 'Website', message: 'Find a video on the web and play it on your TV' },
  invitation: {
    title: 'Connect your TV',
    message: 'Cast to a smart TV, Chromecast or speaker on your Wi-Fi.',
    action: 'Find my TV',
  },
} as const;
