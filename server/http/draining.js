/**
 * Makes `app.close()` finish the requests in flight and then hang up. Left alone, it would also
 * wait for each client to drop a connection that it keeps alive or opened ahead of time.
 */
export function drainOnClose(app) {
  let inFlight = 0;
  let isClosing = false;

  function hangUpIfDrained() {
    if (isClosing && inFlight === 0) app.server.closeAllConnections();
  }

  function onAnswered() {
    inFlight -= 1;
    hangUpIfDrained();
  }

  app.server.on('request', (request, response) => {
    inFlight += 1;
    response.on('close', onAnswered);
  });

  app.addHook('preClose', async () => {
    isClosing = true;
    hangUpIfDrained();
  });
}
