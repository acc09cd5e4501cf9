// Seeded mutations of valid input. `random` is from `createRandom`.

// prettier-ignore
const TEXT_FRAGMENTS = [
  '"', '""', ',', ';', '\t', '\n', '\r', '\r\n', '\0', '\uFEFF', '\uD800', '\\', '{', '}', '[', ':', ' ',
  '-', '+', '.', '/', 'T', 'Z', ' › ', '=', "'", '0', '9', '1969', '2999', '24:00', '+14:00', '-99',
  '1e9', 'PM', 'é', '😀', '__proto__', 'constructor', 'Deleted activity', 'x'.repeat(600),
];

// prettier-ignore
const VALUES_BY_TYPE = {
  timestamp: [
    '1000-01-01T00:00:00.000Z', '1883-11-18T12:00:00Z', '1969-12-31T23:59:59.000Z', '2027-01-07T14:00:00.000Z',
    '2027-01-07T13:00:00.500Z', '2027-01-08T00:00:00.000Z', '2027-02-30T00:00:00.000Z',
    '2027-01-07T24:00:00.000Z', '2999-12-31T23:59:59.000Z', '9999-12-31T23:59:59.000Z',
  ],
  string: [
    '', ' ', '\0', 'a\0b', '\uD800', '__proto__', 'constructor', 'deleted-activity', 'health', 'XXX', '24:00',
    '1000-01-01', '2999-12-31', '{"a":1}', '<b>', "'; --", '9'.repeat(400),
  ],
  number: [0, -1, 0.5, 1, 1080, 2 ** 31, 1e10, Number.MAX_SAFE_INTEGER, -Number.MAX_SAFE_INTEGER, 1e308],
  boolean: [true, false],
  object: [null, [], {}, [null], [[]], { start: 0, end: -1 }, JSON.parse('['.repeat(1100) + ']'.repeat(1100))],
};

function mutateTextOnce(text, random) {
  const index = random.nextInteger(0, text.length);
  const [head, tail] = [text.slice(0, index), text.slice(index)];
  const length = random.nextInteger(1, 40);
  return random.pickItem([
    head,
    head + tail.slice(1),
    head + tail.slice(length),
    head + tail.slice(0, length) + tail,
    head + random.pickItem(TEXT_FRAGMENTS) + tail,
    head + tail.replace(/\w+/, random.pickItem(TEXT_FRAGMENTS)),
    head + tail.replace(/\d/, String(random.nextInteger(0, 9))),
    head + tail.replace(/\n.*/, '$&$&'),
  ]);
}

/** Applies one to three edits at random offsets. */
export function mutateText(text, random) {
  let mutated = text;
  for (let remainingCount = random.nextInteger(1, 3); remainingCount > 0; remainingCount--) {
    mutated = mutateTextOnce(mutated, random);
  }
  return mutated;
}

function listMembers(parent) {
  return Object.entries(parent).flatMap(([key, value]) => [
    { parent, key, value },
    ...(value !== null && typeof value === 'object' ? listMembers(value) : []),
  ]);
}

/** Replaces, removes or adds one member. Most replacements keep the type, so many stay valid. */
export function mutateJson(json, random) {
  const root = JSON.parse(json);
  const members = listMembers(root);
  const { parent, key, value } = random.pickItem(members);
  const sameTypeValues = VALUES_BY_TYPE[/^\d{4}-.*Z$/.test(value) ? 'timestamp' : typeof value];
  const candidates = random.pickItem([
    sameTypeValues,
    sameTypeValues,
    sameTypeValues,
    members.map(member => structuredClone(member.value)),
    [undefined, ...Object.values(VALUES_BY_TYPE).flat()],
  ]);
  parent[random.nextFraction() < 0.1 ? 'newField' : key] = random.pickItem(candidates);
  return JSON.stringify(root);
}
