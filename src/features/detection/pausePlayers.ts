import { PAUSE_REQUEST } from '../../injected/detector/messages';

/** Run in the top frame, it pauses the players of every frame. */
export const pausePlayersScript = `window.postMessage(${JSON.stringify(PAUSE_REQUEST)}, '*');true;`;
