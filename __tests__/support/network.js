import net from 'node:net';

const REQUEST_LINE_PATTERN = /^([A-Z]+ \S+) HTTP\/1\.1\r\n/;

/** A TCP proxy between the app and the dev server, so that a test can cut real connections. */
export class NetworkProxy {
  sockets = new Set();
  requests = [];
  isReachable = true;
  /** `{pattern, isRepeated}` of the requests whose responses are dropped. */
  dropRules = [];

  /** Returns the address that the app must use. */
  async start(serverUrl) {
    const { hostname, port } = new URL(serverUrl);
    this.server = net.createServer((client) => this.forward(client, hostname, port));
    await new Promise((resolve) => this.server.listen(0, '127.0.0.1', resolve));
    return `http://127.0.0.1:${this.server.address().port}`;
  }

  forward(client, hostname, port) {
    if (!this.isReachable) {
      client.destroy();
      return;
    }
    const upstream = net.connect(port, hostname);
    let isResponseDropped = false;

    client.on('data', (chunk) => {
      const request = REQUEST_LINE_PATTERN.exec(chunk.toString('latin1'))?.[1];
      if (request) isResponseDropped = this.recordRequest(request);
      upstream.write(chunk);
    });
    upstream.on('data', (chunk) => (isResponseDropped ? client.destroy() : client.write(chunk)));

    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      this.sockets.add(socket);
      socket.on('error', () => peer.destroy());
      socket.on('close', () => {
        this.sockets.delete(socket);
        peer.end();
      });
    }
  }

  /** Returns whether the response to `request` must be dropped. */
  recordRequest(request) {
    this.requests.push(request);
    const rule = this.dropRules.find(({ pattern }) => pattern.test(request));
    if (rule && !rule.isRepeated) this.dropRules.splice(this.dropRules.indexOf(rule), 1);
    return rule !== undefined;
  }

  /** With false, cuts the open connections and refuses new ones. */
  setReachable(isReachable) {
    this.isReachable = isReachable;
    if (!isReachable) this.sockets.forEach((socket) => socket.destroy());
  }

  /** The server handles the next request that matches, and its response is lost. */
  dropNextResponse(pattern) {
    this.dropRules.push({ pattern, isRepeated: false });
  }

  /** Drops the response to every request that matches, until the test ends. */
  dropResponses(pattern) {
    this.dropRules.push({ pattern, isRepeated: true });
  }

  /** Returns this test's requests that match, as "POST /notes". */
  getRequests(pattern = /./) {
    return this.requests.filter((request) => pattern.test(request));
  }

  reset() {
    this.isReachable = true;
    this.requests = [];
    this.dropRules = [];
  }

  async stop() {
    this.setReachable(false);
    await new Promise((resolve) => this.server.close(resolve));
  }
}
