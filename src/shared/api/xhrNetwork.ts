import axios from 'axios';
import { createParser } from 'eventsource-parser';
import type { EventStreamOptions, Network } from '../services/Network';

// React Native's fetch does not stream, so the stream is read from XMLHttpRequest's progress events.
function openEventStream({
  url,
  accessToken,
  onEvent,
  onClose,
}: EventStreamOptions): () => void {
  const parser = createParser({
    onEvent: ({ data }) => onEvent(JSON.parse(data)),
  });
  const request = new XMLHttpRequest();
  let parsedLength = 0;
  request.open('GET', url);
  request.setRequestHeader('Authorization', `Bearer ${accessToken}`);
  request.onprogress = () => {
    const chunk = request.responseText.slice(parsedLength);
    parsedLength += chunk.length;
    parser.feed(chunk);
  };
  request.onload = () => onClose(request.status);
  request.onerror = () => onClose(0);
  request.send();
  return () => request.abort();
}

export function createXhrNetwork(apiUrl: string): Network {
  return { apiUrl, httpAdapter: axios.getAdapter('xhr'), openEventStream };
}
