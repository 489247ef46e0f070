import axios from 'axios';
import { ApiError, offlineError, signedOutError } from './ApiError';

const TIMEOUT_MS = 10_000;

let link = null;
const inFlight = new Set();

/**
 * Points every later call at `server` as the holder of `token`. Calls in flight are dropped, so
 * that one person's answer never reaches the next person's screen.
 */
export function connect({ server, token, onReachable, onRejected }) {
  link = { server, token, onReachable, onRejected };
  inFlight.forEach((call) => call.abort());
}

async function exchange({ server, token }, { etag, patience = TIMEOUT_MS, ...config }) {
  const call = new AbortController();
  // axios's own timeout does not fire on Android when a server accepts and then stays silent.
  const timer = setTimeout(() => call.abort(), patience);
  inFlight.add(call);
  try {
    return await axios.request({
      ...config,
      baseURL: server,
      headers: { Authorization: token && `Bearer ${token}`, 'If-None-Match': etag },
      signal: call.signal,
      validateStatus: null,
    });
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
    inFlight.delete(call);
  }
}

// A proxy's error page or a Wi-Fi login page is not our server answering.
function isOurAnswer({ status, data }) {
  if (status === 204 || status === 304) return true;
  return status < 300 ? typeof data === 'object' : typeof data?.code === 'string';
}

async function request({ isPublic, ...config }) {
  const via = link;
  if (!isPublic && !via.token) throw signedOutError();
  const answer = await exchange(via, config);
  if (via !== link) throw signedOutError();

  const reachable = answer !== null && isOurAnswer(answer);
  via.onReachable?.(reachable);
  if (!reachable) throw offlineError();
  if (answer.status < 400) return answer;

  const error = new ApiError(answer.data, answer.status);
  if (error.code === 'unauthorized' || error.code === 'disabled') via.onRejected?.(error);
  throw error;
}

export const call = async (method, url, options) =>
  (await request({ method, url, ...options })).data;

/** A conditional GET: `{ body, etag }`, or null when the answer still matches `etag`. */
export async function read(url, params, etag) {
  const answer = await request({ url, params, etag });
  return answer.status === 304 ? null : { body: answer.data, etag: answer.headers.etag };
}
