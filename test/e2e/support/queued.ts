import { castableVideo } from '../../../src/features/queue/item';
import { entryFor } from './historyEntries';
import { button } from './watching';

export const film = (site, slug, details = {}) => castableVideo(entryFor(site, slug, details));

export const asQueue = (castables) => castables.map((castable, order) => ({ ...castable, id: `item-${order}`, order }));

/** Starts the first of these from the Remote, which is far quicker than going through the Browser. */
export async function playQueue({ app, page }, castables, otherRecords = {}) {
  await app.seed({ queue: asQueue(castables), ...otherRecords });
  await app.connect();
  await app.openTab('Remote');
  await button(page, 'Play the queue').click();
}
