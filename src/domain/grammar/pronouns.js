const REFLEXIVE = ['mi', 'ti', 'si', 'ci', 'vi', 'si'];

/** The pronouns that go with a person of the verb: "me ne" for the io of andarsene. */
export const pronounsOf = ({pronouns}, person) => {
  if (pronouns.length < 4) {
    return pronouns === 'si' ? REFLEXIVE[person] : pronouns;
  }
  const first = pronouns[0] === 's' ? REFLEXIVE[person][0] : 'c';
  return `${first}e ${pronouns.slice(2)}`;
};

/** The ways to write pronouns before a verb, the usual one first: "se n'è", "se ne è". */
export const before = (parts, pronouns, verb) => {
  if (!pronouns) {
    return [verb];
  }
  const full = `${pronouns} ${verb}`;
  const elided = `${pronouns.slice(0, -1)}'${verb}`;
  if (pronouns.endsWith('la')) {
    return /^[aehè]/i.test(verb) ? [elided] : [full];
  }
  if (!/^[eèi]/i.test(verb)) {
    return [full];
  }
  if (parts.pronouns === 'ci' && parts.stem === 'ess') {
    return [elided];
  }
  return parts.pronouns === 'ci' || pronouns.endsWith('ne')
    ? [elided, full]
    : [full, elided];
};

/** Pronouns joined to the end of a verb. A clipped imperative doubles their first letter: vattene. */
export const after = (verb, pronouns) => {
  const joined = pronouns.replace(' ', '');
  if (!joined) {
    return verb;
  }
  return verb.endsWith("'")
    ? verb.slice(0, -1) + joined[0] + joined
    : verb.replace(/r+e$/, 'r') + joined;
};
