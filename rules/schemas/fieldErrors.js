const problemsIn = (issue) =>
  issue.code === 'unrecognized_keys'
    ? issue.keys.map((key) => [key, 'This field is unknown or read-only.'])
    : [[issue.path[0], issue.message]];

/** `{ field: message }` for an object that failed its schema, with each field's first problem. */
export function fieldErrors(error) {
  const messages = new Map();
  for (const [field, message] of error.issues.flatMap(problemsIn)) {
    if (!messages.has(field)) messages.set(field, message);
  }
  return Object.fromEntries(messages);
}
