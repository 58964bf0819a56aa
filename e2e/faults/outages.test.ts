/** A service that the server calls is down or hangs. The services fail at the same time, to save time. */
import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";

import { LOOPBACK } from "@bookbag/dev/stack/ports";
import { waitUntil } from "@bookbag/dev/stack/wait";

import { buildS3Environment, downloadPhoto, uploadPhoto } from "../support/fileStore";
import { generateEmail } from "../support/household";
import { startCluster } from "./support/cluster";
import { addDeadline, addTodo, createOwner, makeRemindersDue } from "./support/family";
import { FEED_EVENT_TITLE, startFeedHost, startObjectStore, startPushGateway } from "./support/standIns";

for (const fault of ["down", "hanging"]) {
  describe(`a service that is ${fault}`, { concurrency: true }, () => {
    let gateway, feedHost, objectStore, cluster, owner;

    before(async () => {
      [gateway, feedHost, objectStore] = await Promise.all([startPushGateway(), startFeedHost(), startObjectStore()]);
      cluster = await startCluster({
        PUSH_GATEWAY_URL: gateway.proxy.url,
        FEED_ALLOWED_NETWORKS: `${LOOPBACK}/32`,
        ...buildS3Environment(objectStore.proxy.url),
      });
      owner = await createOwner(cluster);
    });

    after(async () => {
      await cluster?.stop();
      for (const standIn of [gateway, feedHost, objectStore]) standIn.stop();
    });

    /** A request that waited for a hanging service would end only after that connection had timed out. */
    async function assertRequestsDoNotWait(proxy) {
      await waitUntil("the server calls the service", () => proxy.countFailedConnections());
      await Promise.all(owner.apis.flatMap((api) => [api.getPlan(), addTodo(api)]));
      if (fault === "hanging") assert.ok(proxy.countHangingConnections() > 0);
    }

    test("the mail relay: a sign-in code is mailed once it is back", async () => {
      const email = generateEmail();
      cluster.relay.startFault(fault);

      await owner.apis[0].requestSignInCode(email);
      await assertRequestsDoNotWait(cluster.relay);
      cluster.relay.endFault();

      const session = await owner.apis[1].verifySignInCode(email, await cluster.mailbox.takeCode(email));
      assert.ok(session.accessToken);
    });

    test("the push gateway: a reminder is pushed once when it is back", async () => {
      const deadline = await addDeadline(owner.apis[0], "Form A");
      gateway.proxy.startFault(fault);

      await makeRemindersDue(cluster.databaseUrl, [deadline]);
      await assertRequestsDoNotWait(gateway.proxy);
      gateway.proxy.endFault();

      await waitUntil("the reminder is marked as sent", () => cluster.countRows("reminder WHERE sent"));
      assert.equal(gateway.countPushes(deadline.title), 1);
    });

    test("the feed host: the school shows the error, and a refresh imports the feed once it is back", async () => {
      const [api] = owner.apis;
      const [{ id, name }] = owner.household.schools;
      feedHost.proxy.startFault(fault);

      await api.updateSchool(id, { name, calendarFeedUrl: `${feedHost.proxy.url}/calendar.ics` });
      await assertRequestsDoNotWait(feedHost.proxy);
      const feedError = await waitUntil("the fetch fails", async () => (await api.getHousehold()).schools[0].feedError);
      feedHost.proxy.endFault();
      await api.refreshFeed(id);

      assert.equal(feedError, "unreachable");
      await waitUntil("the event is in the plan", async () =>
        (await api.getPlan()).items.some((item) => item.title === FEED_EVENT_TITLE),
      );
    });

    test("the object store: a photo is served meanwhile, and uploaded once it is back", async () => {
      objectStore.proxy.startFault(fault);

      const photo = await uploadPhoto(owner.apis[0]);
      await assertRequestsDoNotWait(objectStore.proxy);
      const servedContent = await downloadPhoto(owner.apis[1], photo);
      // Otherwise the other process could do the upload, with no retry by the first.
      await waitUntil("both processes have tried", () => objectStore.proxy.countFailedConnections() >= 2);
      objectStore.proxy.endFault();

      assert.deepEqual(servedContent, photo.content);
      await waitUntil("the store has the photo", () => objectStore.hasObject(photo.content));
    });
  });
}
