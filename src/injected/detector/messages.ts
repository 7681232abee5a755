/** The one thing that a frame takes from the frame above it: a request to pause its players. */
export const PAUSE_REQUEST = 'sofabeam:pause';

export interface Report {
  title: string;
  urls: string[];
  hasPlayer: boolean;
}
