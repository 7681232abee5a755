export const transport = {
  play: 'Play',
  pause: 'Pause',
  stop: 'Stop',
  previous: 'Previous',
  next: 'Next',
  back: 'Back {{seconds}} seconds',
  forward: 'Forward {{seconds}} seconds',
  position: 'Position',
  positionOf: '{{position}} of {{duration}}',
  volume: 'Volume',
  mute: 'Mute',
  unmute: 'Unmute',
} as const;
