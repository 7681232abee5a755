export const castTab = {
  title: 'Cast',
  website: { title: 'Website', message: 'Find a video on the web and play it on your TV' },
} as const;
