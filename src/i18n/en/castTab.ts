export const castTab = {
  title: 'Cast',
  website: { title: 'Website', message: 'Find a video on the web and play it on your TV' },
  invitation: {
    title: 'Connect your TV',
    message: 'Sofabeam works with smart TVs, Chromecasts and speakers on your Wi-Fi.',
    action: 'Find my TV',
  },
} as const;
