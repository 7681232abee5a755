/** Whether the address is a video itself and not a page. */
export const isDirectMediaLink = (url: string): boolean =>
  /^https?:\/\/[^/?#]+\/[^?#]*\.(mp4|m4v|mov|m3u8|webm|mkv|mpd)([?#]|$)/i.test(url);
