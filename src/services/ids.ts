import uuid from 'react-native-uuid';

const COUNTER_DIGIT_COUNT = 8;

export function createId(): string {
  return uuid.v4();
}

/**
 * Returns a function that creates ascending ids: one random UUID, ending in a counter. A large
 * insert then appends to the primary key's index, where random ids would each dirty another page.
 */
export function createIdSequence(): () => string {
  const prefix = createId().slice(0, -COUNTER_DIGIT_COUNT);
  let counter = 0;
  return () => prefix + (counter++).toString(16).padStart(COUNTER_DIGIT_COUNT, '0');
}
