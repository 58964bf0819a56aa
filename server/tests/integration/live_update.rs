//! The live-update WebSocket.

use bookbag_server::entity::member::Role;
use serde_json::json;

use crate::support::TestApp;

#[tokio::test]
async fn tick_reaches_another_member() {
    let app = TestApp::start().await;
    let owner = app.create_owner("sam@example.com").await;
    let partner = app
        .add_member(&owner, "alex@example.com", Role::Adult)
        .await;
    let item = owner.add_item(json!({})).await;
    let mut socket = app.open_socket(partner.sign_access_token()).await;
    assert_eq!(socket.receive_message().await, json!({ "type": "ready" }));

    owner
        .edit_item(&item, json!({ "isDone": true }))
        .await
        .expect_success();
    assert_eq!(
        socket.receive_message().await,
        json!({ "type": "changed", "topics": ["plan"] })
    );
}

#[tokio::test]
async fn another_households_change_is_not_reported() {
    let app = TestApp::start().await;
    let (owner, stranger) = (
        app.create_owner("sam@example.com").await,
        app.create_owner("other@example.com").await,
    );
    let item = stranger.add_item(json!({})).await;
    let mut socket = app.open_socket(owner.sign_access_token()).await;
    socket.receive_message().await;

    stranger
        .edit_item(&item, json!({ "isDone": true }))
        .await
        .expect_success();
    owner.add_item(json!({})).await;
    assert_eq!(socket.receive_message().await["topics"], json!(["sources"]));
}

#[tokio::test]
async fn invalid_token_closes_the_socket() {
    let app = TestApp::start().await;
    let mut socket = app.open_socket(Some("invalid".to_owned())).await;
    assert_eq!(socket.receive_message().await, json!({ "closeCode": 4401 }));
}

#[tokio::test]
async fn user_without_a_household_is_refused() {
    let app = TestApp::start().await;
    let mut socket = app
        .open_socket(app.sign_in("sam@example.com").await.sign_access_token())
        .await;
    assert_eq!(socket.receive_message().await, json!({ "closeCode": 4403 }));
}
