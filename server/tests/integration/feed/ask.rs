//! Ask answers from a feed's events.

use super::{CAROL_SERVICE, Scenario};

#[tokio::test]
async fn answer_cites_the_feed_at_the_events_line() {
    let Scenario { owner, .. } = &Scenario::start(&[CAROL_SERVICE]).await;
    let reply = owner.ask("what time is the carol concert?").await;
    assert_eq!(reply["answer"], "Carol service, Tuesday 15 December, 2pm.");
    let citation = &reply["citations"][0];
    assert_eq!(citation["sourceKind"], "feed");
    assert_eq!(
        citation["end"],
        owner.list_items().await[0]["evidence"]["end"]
    );
}
