export const guideNames = ['connect', 'mirroring'] as const;
export const phoneFamilies = ['iphone', 'android', 'samsung'] as const;

export type GuideName = (typeof guideNames)[number];
export type PhoneFamily = (typeof phoneFamilies)[number];

const steps = {
  connect: ['sameWifi', 'wakeTv', 'allowAccess', 'pickTv', 'acceptOnTv', 'stillMissing'],
  iphone: ['airPlayTv', 'controlCenter', 'screenMirroring', 'airPlayCode', 'stopAirPlay'],
  android: ['castTv', 'googleHome', 'castScreen', 'stopCast'],
  samsung: ['miracastTv', 'smartView', 'smartViewTv', 'stopSmartView'],
} as const;

export type StepName = (typeof steps)[keyof typeof steps][number];

export const stepsOf = (guide: GuideName, phone: PhoneFamily): readonly [StepName, ...StepName[]] =>
  steps[guide === 'connect' ? guide : phone];

export function phoneFamilyOf(system: string, manufacturer = ''): PhoneFamily {
  if (system === 'ios') return 'iphone';
  return /samsung/i.test(manufacturer) ? 'samsung' : 'android';
}

export const tvMakes = [
  { make: 'samsung', takesCasts: true },
  { make: 'lg', takesCasts: true },
  { make: 'sony', takesCasts: true },
  { make: 'google', takesCasts: true },
  { make: 'roku', takesCasts: false },
  { make: 'fireTv', takesCasts: false },
  { make: 'appleTv', takesCasts: false },
] as const;
