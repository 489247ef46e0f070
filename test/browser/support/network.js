/** Lets the next matching request reach the server, and drops its answer. */
export const loseNextAnswer = (device, pattern) =>
  device.page.route(pattern, (route) => route.fetch().then(() => route.abort()), { times: 1 });
