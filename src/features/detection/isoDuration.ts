const ISO_DURATION = /^P(?:0+Y)?(?:0+M)?(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:([\d.]+)S)?)?$/;

/** The seconds in a duration such as `PT1H2M3.5S`, the form that JSON-LD and DASH use. */
export function secondsOfIsoDuration(text: string | undefined): number | undefined {
  const [, days = 0, hours = 0, minutes = 0, seconds = 0] = ISO_DURATION.exec(text ?? '') ?? [];
  return ((Number(days) * 24 + Number(hours)) * 60 + Number(minutes)) * 60 + Number(seconds) || undefined;
}
