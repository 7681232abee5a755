import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';

const OPENING = '--edge\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n';
const CLOSING = '\r\n--edge--\r\n';

/** Sends what the upload page sends, with names that no browser would allow, and can hold a file half way. */
export async function connectComputer({ url, code }) {
  const ask = (path, body, headers = {}) =>
    fetch(url + path, {
      method: 'POST',
      headers: { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    }).then((response) => response.json());

  const { pass, refusal } = await ask('/pass', { code });
  const authorised = { Authorization: `Bearer ${pass}` };
  const offer = (name, sizeBytes) => ask('/uploads', { name, sizeBytes }, authorised);

  async function begin(name, sizeBytes) {
    const { ticket } = await offer(name, sizeBytes);
    const request = http.request(`${url}/uploads/${ticket}`, {
      method: 'POST',
      headers: {
        ...authorised,
        'Content-Type': 'multipart/form-data; boundary=edge',
        'Content-Length': OPENING.length + sizeBytes + CLOSING.length,
      },
    });
    request.on('error', () => {}).write(OPENING);
    return request;
  }

  async function end(request, lastBytes) {
    request.write(lastBytes);
    const [response] = await once(request.end(CLOSING), 'response');
    return json(response);
  }

  return {
    refusal,
    offer,
    send: async (name, bytes) => end(await begin(name, bytes.length), bytes),
    async sendHalf(name, sizeBytes) {
      const [request, half] = [await begin(name, sizeBytes), Buffer.alloc(sizeBytes / 2)];
      request.write(half);
      return { finish: () => end(request, half), hangUp: () => request.destroy() };
    },
  };
}
