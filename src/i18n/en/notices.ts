export const notices = {
  notSaved: "Couldn't save that. Free up some space on this phone and try again.",
  unexpected: 'Something went wrong. Try again.',
} as const;
