import { AxiosError } from 'axios';

import type { SocketOptions, Transport } from '../../src/api/transport';
import { buildAttachment, buildMessage } from './builders';

/** Throw it from a route's handler. A null `status` drops the response. */
export class HttpFailure extends Error {
  constructor(
    readonly status: number | null,
    readonly body: object = {}
  ) {
    super(`HTTP ${status}`);
  }
}

/**
 * A Transport that holds rows in memory. `GET /<resource>[/<id>]` and `/events` read those rows,
 * and a test adds any other route with `setRoute`.
 */
export class FakeServer implements Transport {
  private readonly requests = [];
  private readonly events = [];
  private readonly rows = new Map();
  private readonly routes = new Map();
  readonly sockets = new Set<SocketOptions>();
  readonly emittedEvents = [];
  /** While set, every request fails with it. */
  failure: HttpFailure | null = null;

  constructor() {
    this.setRoute('GET /events', request => this.listEvents(request));
    this.setRoute('GET /conversations/counts', () => ({}));
    this.setRoute('GET /review-queue/count', () => ({ count: 0 }));
    this.setRoute('POST /attachments', () => buildAttachment());
    this.setRoute('POST /device-tokens', ({ body, orgId }) => ({
      ...body,
      id: 'device',
      org_id: orgId,
    }));
    this.setRoute('POST /messages', request => this.storeMessage(request));
  }

  /** `route` has the form "POST /messages". `handler` takes `{params, body, orgId}`. */
  setRoute(route: string, handler) {
    this.routes.set(route, handler);
  }

  listRequests(route: string) {
    return this.requests.filter(request => request.route === route);
  }

  listRows(resource: string) {
    return [...this.rows.values()].filter(item => item.resource === resource).map(item => item.row);
  }

  /** Stores the row under its next revision, and emits its event. */
  saveRow(resource: string, fields) {
    const row = { ...fields, revision: (this.rows.get(fields.id)?.row.revision ?? 0) + 1 };
    this.rows.set(row.id, { resource, row });
    this.recordEvent(row.org_id, { resource, row_id: row.id, row });
    return row;
  }

  deleteRow(resource: string, row) {
    this.rows.delete(row.id);
    this.recordEvent(row.org_id, { resource, row_id: row.id, row: null });
  }

  storeMessage({ body, orgId }) {
    const fields = {
      ...body,
      org_id: orgId,
      direction: 'outbound',
      author_kind: 'member',
      status: 'sent',
      ...(body.attachment_id && {
        kind: 'image',
        attachment: buildAttachment({ id: body.attachment_id }),
      }),
    };
    const duplicate = this.listRows('messages').find(row => row.client_id === body.client_id);
    return duplicate ?? this.saveRow('messages', buildMessage(fields));
  }

  sendRequest = async config => {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      orgId: config.headers['X-Organization-Id'],
      language: config.headers['Accept-Language'],
      signal: config.signal,
      onUploadProgress: config.onUploadProgress,
    };
    this.requests.push(request);
    try {
      if (this.failure) {
        throw this.failure;
      }
      const handler = this.routes.get(request.route) ?? (() => this.readRows(request));
      return { status: 200, data: await handler(request), headers: {}, config };
    } catch (error) {
      const response = error.status ? { status: error.status, data: error.body } : undefined;
      throw new AxiosError(error.message, undefined, config, null, response);
    }
  };

  /** Serves the fake device's downloads. */
  fetchFile = jest.fn(() =>
    Promise.resolve(new Response('file', { headers: { 'Content-Type': 'image/jpeg' } }))
  );

  createSocket = (options: SocketOptions) => ({
    emit: (name, payload) => this.emittedEvents.push({ name, payload }),
    connect: () => {
      if (!this.sockets.has(options)) {
        this.sockets.add(options);
        options.onConnect?.();
      }
    },
    disconnect: () => this.sockets.delete(options) && options.onDisconnect(),
  });

  private recordEvent(orgId: string, change) {
    const sequence = this.events.filter(event => event.orgId === orgId).length + 1;
    const event = { ...change, orgId, sequence, type: `${change.resource}:updated` };
    this.events.push(event);
    for (const socket of this.sockets) {
      if (socket.auth.org_id === orgId) {
        socket.onEvent(event.type, event);
      }
    }
  }

  private listEvents({ params, orgId }) {
    const events = this.events.filter(event => event.orgId === orgId);
    const after = params.after ?? events.length;
    return {
      results: events.slice(after, after + 100),
      next: after + 100 < events.length ? `/events?after=${after + 100}` : null,
      latest_sequence: events.length,
    };
  }

  private readRows({ route, params, orgId }) {
    const [method, resource, id] = route.split('/');
    const rows = this.listRows(resource.replaceAll('-', '_')).filter(row =>
      Object.entries({ ...params, org_id: orgId }).every(
        ([name, value]) => value === undefined || !(name in row) || row[name] === value
      )
    );
    const body = id ? rows.find(row => row.id === id) : { results: rows.reverse(), next: null };
    if (method !== 'GET ' || !body) {
      throw new HttpFailure(404, { code: 'not_found' });
    }
    return body;
  }
}
