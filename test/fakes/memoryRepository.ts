/** Keeps records as JSON, as a phone does. Set `failing` to refuse writes; `writes` lists those that went through. */
export function createMemoryRepository(initial = {}) {
  const collections = new Map();
  const recordsOf = (name) => collections.get(name) ?? collections.set(name, new Map()).get(name);
  for (const [name, records] of Object.entries(initial)) {
    for (const record of records) recordsOf(name).set(record.id, JSON.stringify(record));
  }

  const repository = {
    failing: false,
    writes: [],
    readAll: async (collection) => [...recordsOf(collection).values()].map((text) => JSON.parse(text)),
    async write(collection, changes) {
      if (repository.failing) throw new Error('database or disk is full');
      repository.writes.push({ collection, changes });
      for (const { id, value } of changes) {
        if (value) recordsOf(collection).set(id, JSON.stringify(value));
        else recordsOf(collection).delete(id);
      }
    },
  };
  return repository;
}
