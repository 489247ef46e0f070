// An address may hold characters that mean something to a shell, or start like an option.
const asArgument = (text) =>
  /^\w[\w.+@-]*$/.test(text) ? text : `-- '${text.replaceAll("'", "'\\''")}'`;

/** What an Admin types on the server to get a sign-in code for someone. */
export const codeCommand = (email) => `npx doneby code ${asArgument(email)}`;
