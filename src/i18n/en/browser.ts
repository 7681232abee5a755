export const browser = { title: 'Browser' } as const;
