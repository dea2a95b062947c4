/** The list with `member` in it once, or not at all. */
export const withMember = <T>(list: T[], member: T, included: boolean) => [
  ...list.filter(other => other !== member),
  ...(included ? [member] : []),
];
