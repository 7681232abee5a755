jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

export const routeParams = {};
