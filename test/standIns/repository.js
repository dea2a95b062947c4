/** While `failReads` or `failWrites` is set, those calls reject and change nothing. */
export function createRepository(stored = {}) {
  function write(values) {
    if (repository.failWrites) {
      throw new Error('The storage could not be written.');
    }
    repository.values = values;
  }

  const repository = {
    values: {...stored},
    failReads: false,
    failWrites: false,
    async load() {
      if (repository.failReads) {
        throw new Error('The storage could not be read.');
      }
      return {...repository.values};
    },
    save: async values => write({...repository.values, ...values}),
    clear: async () => write({}),
  };
  return repository;
}
