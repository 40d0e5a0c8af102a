import { randomUUID } from 'node:crypto';
import { DeviceEventEmitter, Platform } from 'react-native';
import { phone } from './phone';

const emit = (event, data) => void setTimeout(() => DeviceEventEmitter.emit(event, data));
const blobs = new Map();
const sockets = new Map();
let lastRequestId = 0;

function bodyOf({ string, formData }) {
  if (!formData) return string;
  const form = new node.FormData();
  for (const { fieldName, string: text, uri, name, type } of formData) {
    if (uri) form.append(fieldName, new node.Blob([phone.files.get(uri)], { type }), name);
    else form.append(fieldName, text);
  }
  return form;
}

function inFormOf(responseType, bytes, type) {
  if (responseType !== 'blob') return bytes.toString(responseType === 'base64' ? 'base64' : 'utf8');
  const blobId = randomUUID();
  blobs.set(blobId, bytes);
  return { blobId, offset: 0, size: bytes.length, type };
}

async function call({ method, url, headers, data }) {
  if (!phone.isOnline) throw new Error('The phone is offline');
  // The system adds the boundary to a form's type.
  if (data.formData && headers['content-type'] === 'multipart/form-data')
    delete headers['content-type'];
  const answer = await node.fetch(url, { method, headers, body: bodyOf(data) });
  return { answer, bytes: Buffer.from(await answer.arrayBuffer()) };
}

function send(id, request) {
  const { answers } = phone;
  call(request).then(
    ({ answer: { status, headers, url }, bytes }) => {
      answers.push(`${status} ${new URL(url).pathname}`);
      const body = inFormOf(request.responseType, bytes, headers.get('content-type'));
      emit('didReceiveNetworkResponse', [id, status, Object.fromEntries(headers), url]);
      emit('didReceiveNetworkData', [id, body]);
      emit('didCompleteNetworkResponse', [id, null]);
    },
    ({ message }) => emit('didCompleteNetworkResponse', [id, message]),
  );
}

/** What React Native's own XMLHttpRequest, FileReader and WebSocket stand on, over real sockets. */
export const networkModules = {
  Networking: {
    sendRequest: Platform.select({
      ios(request, onId) {
        onId(++lastRequestId);
        send(lastRequestId, request);
      },
      android(method, url, id, headers, data, responseType) {
        send(id, { method, url, headers: Object.fromEntries(headers), data, responseType });
      },
    }),
  },

  FileReaderModule: {
    readAsDataURL: async ({ blobId, type }) =>
      `data:${type};base64,${blobs.get(blobId).toString('base64')}`,
  },

  WebSocketModule: {
    connect(url, _protocols, _options, id) {
      if (!phone.isOnline) return emit('websocketFailed', { id });
      const socket = new node.WebSocket(url);
      socket.onopen = () => emit('websocketOpen', { id });
      socket.onmessage = ({ data }) => emit('websocketMessage', { id, type: 'text', data });
      socket.onclose = ({ code }) => emit('websocketClosed', { id, code });
      sockets.set(id, socket);
    },
    send: (text, id) => sockets.get(id).send(text),
    close(_code, _reason, id) {
      const socket = sockets.get(id);
      if (socket) Object.assign(socket, { onmessage: null, onclose: null }).close();
    },
  },
};
