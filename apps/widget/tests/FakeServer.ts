import type { VisitorMessage } from '@baton/contracts';

export const PAGE_SIZE = 3;

/** Answers the visitor API's requests from memory, for one visitor. */
export class FakeServer {
  token = 'current-token';
  messages: VisitorMessage[] = [];
  requests: { route: string; data: Record<string, string> }[] = [];
  /** May return a response or throw, in place of the normal answer. */
  interceptRequest: (route: string, data: Record<string, string>) => Response | void = () => {};

  addMessage(body: string, fields: Partial<VisitorMessage> = {}): VisitorMessage {
    const message: VisitorMessage = {
      id: String(this.messages.length).padStart(4, '0'),
      revision: 1,
      created_at: '2026-03-02T10:00:00Z',
      direction: 'outbound',
      author_kind: 'member',
      body,
      client_id: null,
      status: 'sent',
      attachment: null,
      is_automatic: false,
      ...fields,
    };
    this.messages.push(message);
    return message;
  }

  listRequestData(route: string) {
    return this.requests.filter(request => request.route === route).map(request => request.data);
  }

  async handleRequest(path: string, options: RequestInit): Promise<Response> {
    const url = new URL(path, location.origin);
    const route = `${options.method} ${url.pathname.replace('/webchat/', '')}`;
    const data = options.body ? JSON.parse(options.body as string) : {};
    this.requests.push({ route, data });

    const intercepted = this.interceptRequest(route, data);
    if (intercepted) {
      return intercepted;
    }
    if (route === 'POST visitors') {
      return Response.json({ token: this.token });
    }
    if (new Headers(options.headers).get('Authorization') !== `Bearer ${this.token}`) {
      return Response.json({}, { status: 401 });
    }
    if (route === 'GET messages') {
      return Response.json(this.getPage(Number(url.searchParams.get('cursor'))));
    }
    if (route === 'POST messages') {
      const fields = { ...data, direction: 'inbound', status: 'delivered' };
      return Response.json(this.addMessage(data.body, fields));
    }
    return new Response(null, { status: 204 });
  }

  private getPage(cursor: number) {
    const end = cursor || this.messages.length;
    const start = Math.max(end - PAGE_SIZE, 0);
    return {
      results: this.messages.slice(start, end).reverse(),
      next: start > 0 ? `${location.origin}/webchat/messages?cursor=${start}` : null,
    };
  }
}
