//! Adding, editing and deleting children.

use serde_json::{Value, json};

use super::{add_deadline, start_with_owner};
use crate::support::{Client, build_path, collect_field, merge_fields};

async fn get_first_child(member: &Client) -> Value {
    member.get_household().await["children"][0].clone()
}

#[tokio::test]
async fn added_child_is_matched_in_letters() {
    let (app, owner) = start_with_owner().await;
    let input = merge_fields(
        get_first_child(&owner).await,
        json!({ "firstName": "Zara", "yearGroup": "Year 6" }),
    );
    let child = owner.post("/children", input).await.expect_success();
    app.add_letter(&owner, "Year 6 trip on Friday 13 November")
        .await;
    assert_eq!(
        owner.list_items().await[0]["childIds"],
        json!([child["id"]])
    );
}

#[tokio::test]
async fn edit_replaces_the_childs_details() {
    let (_app, owner) = start_with_owner().await;
    let edited = merge_fields(
        get_first_child(&owner).await,
        json!({ "firstName": "Amelia", "yearGroup": null, "className": "Oak" }),
    );
    owner
        .put(&build_path("/children", &edited), edited.clone())
        .await
        .expect_success();
    assert_eq!(get_first_child(&owner).await, edited);
}

#[tokio::test]
async fn household_has_at_most_twelve_children() {
    let (_app, owner) = start_with_owner().await;
    let input = get_first_child(&owner).await;
    for _ in 2..12 {
        owner
            .post("/children", input.clone())
            .await
            .expect_success();
    }
    owner
        .post("/children", input)
        .await
        .assert_error(422, "invalid_input");
}

#[tokio::test]
async fn child_cannot_attend_another_households_school() {
    let (app, owner) = start_with_owner().await;
    let other_child = get_first_child(&app.create_owner("jo@example.com").await).await;
    owner
        .put(
            &build_path("/children", &get_first_child(&owner).await),
            other_child,
        )
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn deleted_child_leaves_a_shared_item_confirmed() {
    let (_app, owner) = start_with_owner().await;
    let children = owner.get_household().await["children"].clone();
    owner
        .add_item(json!({ "childIds": collect_field(&children, "id") }))
        .await;
    owner
        .delete(&build_path("/children", &children[0]))
        .await
        .expect_success();
    let item = &owner.list_items().await[0];
    assert_eq!(item["childIds"], json!([children[1]["id"]]));
    assert_eq!(item["state"], "confirmed");
}

#[tokio::test]
async fn item_left_with_no_child_returns_to_review_and_stops_reminding() {
    let (app, owner) = start_with_owner().await;
    add_deadline(&owner).await;
    owner
        .delete(&build_path("/children", &get_first_child(&owner).await))
        .await
        .expect_success();
    let item = &owner.list_items().await[0];
    assert_eq!(item["state"], "needs_review");
    assert_eq!(item["review"]["reason"], "unknown_child");
    assert_eq!(app.count_rows("reminder").await, 0);
}

#[tokio::test]
async fn item_that_never_had_the_deleted_child_is_unchanged() {
    let (_app, owner) = start_with_owner().await;
    let item = owner.add_item(json!({ "childIds": [] })).await;
    owner
        .delete(&build_path("/children", &get_first_child(&owner).await))
        .await
        .expect_success();
    assert_eq!(owner.list_items().await, [item]);
}
