/** A PushGateway that records what it is sent. Set `delay`, `fail` or `refuse` to spoil it. */
export function createPushStandIn() {
  const delayed = [];
  const gateway = {
    delay: false,
    fail: false,
    refuse: false,
    registered: null,
    tries: 0,
    sent: [],
    /** Lets the oldest delayed call through. */
    release: () => delayed.shift()(),
    register: (codeId) => answer(() => (gateway.registered = codeId)),
    send(codeId, alert) {
      gateway.tries += 1;
      return answer(() => gateway.sent.push({ codeId, ...alert }));
    },
  };

  async function answer(record) {
    if (gateway.fail) throw new TypeError('Network request failed');
    if (gateway.delay) await new Promise((resolve) => delayed.push(resolve));
    if (gateway.refuse) throw new Error('403 Forbidden');
    record();
  }
  return gateway;
}
