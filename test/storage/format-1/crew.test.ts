import { createEther } from '../../../dev/crew/headless';
import { aPhone } from '../../support/ashore';
import { createPushStandIn } from '../../support/pushStandIn';
import sample from './crew.json';

// A phone that shares a dragging watch and follows it too, with an alert and a last event still to send.
const secrets = {
  'rodestead.passphrase': 'CMKHJA9J nephew insect birth story library boost',
  'rodestead.crewKey': 'd17be2106afafbb62aa4bf22ace1edff00b8836c5b9899d8161d3c19777d0b13',
};
const [share, outbox, subscription] = ['Share', 'Outbox', 'Subscription'].map(
  (name) => JSON.parse(sample[`rodestead/crew${name}`]).data,
);

test('a share, its queue and a subscription in the first format open whole, and carry on', async () => {
  const gateway = createPushStandIn();
  const cloud = { publish: jest.fn(async () => undefined), subscribe: () => () => undefined };
  const stored = new Map(Object.entries(sample));
  const phone = await aPhone(createEther(), {
    stored,
    secrets,
    now: subscription.awakeAt,
    changes: () => ({ gateway, cloud }),
  });

  const { event, firstArrivedAt, ...kept } = subscription;
  expect(phone.runtime.records.unreadable.getState()).toEqual([]);
  expect(phone.sharing.view.getState().share).toEqual({ ...share, reserved: expect.anything() });
  expect(phone.subscription()).toMatchObject({ ...kept, event: { ...event, sequence: expect.any(Number) } });
  expect(phone.subscription().event.sequence).toBeGreaterThan(share.reserved.upTo);
  expect(cloud.publish.mock.calls).toEqual([[share.code, outbox[0].envelope]]);
  expect(gateway.sent).toEqual([{ codeId: share.code, ...outbox[1].alert }]);
  expect([gateway.registered, phone.word()]).toEqual([share.code, 'DRAGGING']);
});
