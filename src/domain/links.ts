const SCHEME = 'sumizumi://';
const PROCEDURE_PREFIX = `${SCHEME}procedure/`;

export const HOME_LINK = `${SCHEME}home`;

/** Ids hold only letters, digits and hyphens, so they need no escaping. */
export const procedureLink = (id: string) => PROCEDURE_PREFIX + id;

export const procedureIdOf = (link: string) =>
  link.startsWith(PROCEDURE_PREFIX)
    ? link.slice(PROCEDURE_PREFIX.length).replace(/[/?#].*/, '')
    : null;
