//! Adding, editing and deleting schools.

use serde_json::{Value, json};

use super::start_with_owner;
use crate::support::populated::{PopulatedHousehold, TestWorld};
use crate::support::{Client, build_path, collect_field};

async fn add_school(member: &Client) -> Value {
    member
        .post("/schools", json!({ "name": "Riverside Academy" }))
        .await
        .expect_success()
}

async fn list_feed_items(member: &Client) -> Vec<Value> {
    let mut items = member.list_items().await;
    items.retain(|item| item["externalUid"].is_string());
    items
}

#[tokio::test]
async fn school_can_be_added_and_renamed() {
    let (_app, owner) = start_with_owner().await;
    let path = build_path("/schools", &add_school(&owner).await);
    owner
        .put(&path, json!({ "name": "Riverside High" }))
        .await
        .expect_success();
    assert_eq!(
        collect_field(&owner.get_household().await["schools"], "name"),
        ["Oakfield Primary School", "Riverside High"]
    );
}

#[tokio::test]
async fn household_has_at_most_ten_schools() {
    let (_app, owner) = start_with_owner().await;
    for _ in 1..10 {
        add_school(&owner).await;
    }
    owner
        .post("/schools", json!({ "name": "Hillside" }))
        .await
        .assert_error(422, "invalid_input");
}

#[tokio::test]
async fn school_with_children_cannot_be_deleted() {
    let (_app, owner) = start_with_owner().await;
    let school = &owner.get_household().await["schools"][0];
    owner
        .delete(&build_path("/schools", school))
        .await
        .assert_error(409, "school_has_children");
}

#[tokio::test]
async fn deleted_schools_item_stays_with_no_school() {
    let (_app, owner) = start_with_owner().await;
    let school = add_school(&owner).await;
    owner.add_item(json!({ "schoolId": school["id"] })).await;
    owner
        .delete(&build_path("/schools", &school))
        .await
        .expect_success();
    assert_eq!(
        collect_field(&owner.list_items().await.into(), "schoolId"),
        [json!(null)]
    );
}

#[tokio::test]
async fn feed_url_saved_in_an_edit_is_fetched() {
    let world = TestWorld::start().await;
    let owner = world.app.create_owner("sam@example.com").await;
    let path = build_path("/schools", &owner.get_household().await["schools"][0]);
    let school = owner
        .put(
            &path,
            json!({ "name": "Oakfield", "calendarFeedUrl": world.feed_url }),
        )
        .await
        .expect_success();
    assert_eq!(school["isFeedPending"], true);
    world.app.run_jobs().await;
    assert_eq!(list_feed_items(&owner).await.len(), 1);
}

#[tokio::test]
async fn added_child_gets_the_events_of_their_schools_feed() {
    let world = TestWorld::start().await;
    let PopulatedHousehold {
        owner, school_id, ..
    } = world.create_household().await;
    let input = json!({ "firstName": "Zara", "colour": "#1f6f6b", "schoolId": school_id });
    let child = owner.post("/children", input).await.expect_success();
    world.app.run_jobs().await;
    assert_eq!(
        list_feed_items(&owner).await[0]["childIds"],
        json!([child["id"]])
    );
}

#[tokio::test]
async fn deleted_schools_feed_is_removed() {
    let world = TestWorld::start().await;
    let household = world.create_household().await;
    assert_eq!(world.app.count_rows("source WHERE kind = 'feed'").await, 1);
    let path = household.fill_path("/schools/{id}");
    household.owner.delete(&path).await.expect_success();
    assert_eq!(world.app.count_rows("source WHERE kind = 'feed'").await, 0);
}
