import { randomUUID } from 'node:crypto';
import { EventSourceParserStream } from 'eventsource-parser/stream';

export const TEST_PASSWORD = 'correct horse battery';

export async function* readEvents(response: Response) {
  const stream = response
    .body!.pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream());
  for await (const { data } of stream) yield JSON.parse(data);
}

/** Calls the API over HTTP, as one user when it has a token. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  fetchResponse(method: string, path: string, body?: unknown, signal?: AbortSignal) {
    return fetch(`${this.baseUrl}${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
      body: JSON.stringify(body),
      signal,
    });
  }

  /** `events` holds every event of a stream; `body` holds any other response. */
  async request(method: string, path: string, body?: unknown) {
    const response = await this.fetchResponse(method, path, body);
    const { status, headers } = response;
    const events = [];
    if (headers.get('Content-Type')?.startsWith('text/event-stream')) {
      for await (const event of readEvents(response)) events.push(event);
      return { status, headers, events, body: undefined };
    }
    return {
      status,
      headers,
      events,
      body: status === 204 ? undefined : JSON.parse(await response.text()),
    };
  }

  get = (path: string) => this.request('GET', path);
  post = (path: string, body?: unknown) => this.request('POST', path, body);
  put = (path: string, body?: unknown) => this.request('PUT', path, body);
  patch = (path: string, body?: unknown) => this.request('PATCH', path, body);
  delete = (path: string) => this.request('DELETE', path);

  async listItems(path: string) {
    return (await this.get(path)).body.items;
  }

  async createConversation(counselorId = 'general'): Promise<string> {
    return (await this.post('/conversations', { counselorId })).body.id;
  }

  /** Reads the stream to its end. `reply` is the completed message, if there is one. */
  async sendMessage(conversationId: string, text: string, fields: object = {}) {
    const body = { id: randomUUID(), text, ...fields };
    const response = await this.post(`/conversations/${conversationId}/messages`, body);
    const reply = response.events.find(({ type }) => type === 'completed')?.message;
    return { ...response, messageId: body.id, reply };
  }

  async sendInNewConversation(text: string, fields: object = {}) {
    const conversationId = await this.createConversation();
    return { conversationId, ...(await this.sendMessage(conversationId, text, fields)) };
  }
}

export async function signUpUser(baseUrl: string) {
  const email = `${randomUUID()}@example.com`;
  const { body } = await new ApiClient(baseUrl).post('/auth/signup', {
    email,
    password: TEST_PASSWORD,
  });
  return Object.assign(new ApiClient(baseUrl, body.token), { id: String(body.user.id), email });
}
