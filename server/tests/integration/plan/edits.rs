//! Members' edits, which arrive late, twice and out of order.

use bookbag_extraction::ExtractedItem;
use bookbag_server::entity::member::Role;
use chrono::TimeDelta;
use rand::rngs::StdRng;
use rand::seq::SliceRandom;
use rand::{Rng, SeedableRng};
use serde_json::{Value, json};
use uuid::Uuid;

use super::fixture::Fixture;

async fn start_with_to_do() -> (Fixture, Value) {
    let plan = Fixture::start().await;
    let item = plan.owner.add_item(json!({})).await;
    (plan, item)
}

#[tokio::test]
async fn acceptance_5_accepting_an_item_of_confidence_0_6_confirms_it() {
    let plan = Fixture::start().await;
    plan.merge_letter([ExtractedItem {
        confidence: 0.6,
        ..plan.build_event("Disco", "2026-11-13")
    }])
    .await;
    let item = plan.get_only_item().await;
    assert_eq!(item["state"], "needs_review");
    plan.owner
        .edit_item(&item, json!({ "isConfirmed": true }))
        .await
        .expect_success();
    assert_eq!(plan.get_only_item().await["state"], "confirmed");
}

#[tokio::test]
async fn older_edit_of_a_field_loses() {
    let (plan, item) = start_with_to_do().await;
    plan.owner
        .edit_item(
            &item,
            json!({ "title": "Newer", "updatedAt": "2026-10-19T11:00:00Z" }),
        )
        .await;
    let response = plan
        .owner
        .edit_item(
            &item,
            json!({ "title": "Older", "updatedAt": "2026-10-19T10:00:00Z" }),
        )
        .await;
    assert_eq!(response.expect_success()["title"], "Newer");
}

#[tokio::test]
async fn late_title_edit_and_accept_do_not_undo_a_tick() {
    let (plan, item) = start_with_to_do().await;
    let partner = plan
        .app
        .add_member(&plan.owner, "alex@example.com", Role::Adult)
        .await;
    partner
        .edit_item(
            &item,
            json!({ "isDone": true, "updatedAt": "2026-10-19T10:00:00Z" }),
        )
        .await;
    let edited = plan
        .owner
        .edit_item(&item, json!({ "title": "Flu form", "isConfirmed": true }))
        .await
        .expect_success();
    assert_eq!(edited["state"], "done");
    assert_eq!(edited["doneBy"], partner.get_household().await["memberId"]);
}

#[tokio::test]
async fn retry_from_a_fast_clock_does_not_beat_a_newer_edit() {
    let (plan, item) = start_with_to_do().await;
    let fast_edit =
        json!({ "editId": Uuid::now_v7(), "title": "Fast", "updatedAt": "2030-01-01T00:00:00Z" });
    plan.owner
        .edit_item(&item, fast_edit.clone())
        .await
        .expect_success();
    plan.app.clock.advance(TimeDelta::minutes(2));
    plan.owner
        .edit_item(
            &item,
            json!({ "title": "Newer", "updatedAt": "2026-10-19T12:01:00Z" }),
        )
        .await;
    assert_eq!(
        plan.owner
            .edit_item(&item, fast_edit)
            .await
            .expect_success()["title"],
        "Newer"
    );
}

#[tokio::test]
async fn deleted_item_can_be_restored() {
    let (plan, item) = start_with_to_do().await;
    plan.owner
        .edit_item(&item, json!({ "isDeleted": true }))
        .await
        .expect_success();
    plan.owner
        .edit_item(&item, json!({ "isDeleted": false }))
        .await
        .expect_success();
    assert_eq!(plan.get_only_item().await["id"], item["id"]);
}

#[tokio::test]
async fn reminder_offsets_are_each_members_own() {
    let (plan, item) = start_with_to_do().await;
    let partner = plan
        .app
        .add_member(&plan.owner, "alex@example.com", Role::Adult)
        .await;
    let edited = plan
        .owner
        .edit_item(&item, json!({ "reminderOffsetDays": [0, 7, 7] }))
        .await
        .expect_success();
    assert_eq!(edited["reminderOffsetDays"], json!([7, 0]));
    assert_eq!(
        partner.list_items().await[0]["reminderOffsetDays"],
        json!(null)
    );
}

#[tokio::test]
async fn end_before_start_is_refused() {
    let (plan, item) = start_with_to_do().await;
    let fields = json!({ "startAt": "2026-11-02T10:00:00Z", "endAt": "2026-11-02T09:00:00Z", "allDay": false });
    plan.owner
        .edit_item(&item, fields)
        .await
        .assert_error(422, "invalid_input");
}

#[tokio::test]
async fn ids_of_another_household_are_not_found() {
    let (plan, item) = start_with_to_do().await;
    let other = plan
        .app
        .create_owner("other@example.com")
        .await
        .get_household()
        .await;
    for fields in [
        json!({ "childIds": [other["children"][0]["id"]] }),
        json!({ "schoolId": other["schools"][0]["id"] }),
        json!({ "assigneeId": other["memberId"] }),
    ] {
        plan.owner
            .edit_item(&item, fields)
            .await
            .assert_error(404, "not_found");
    }
}

fn generate_edit(generator: &mut StdRng) -> Value {
    let number = generator.random_range(1..10);
    let mut edit = match generator.random_range(0..6) {
        0 => json!({ "title": format!("Title {number}") }),
        1 => json!({ "notes": format!("Notes {number}"), "isDone": generator.random::<bool>() }),
        2 => json!({ "isDone": generator.random::<bool>() }),
        3 => json!({ "isDeleted": generator.random::<bool>() }),
        4 => json!({ "isConfirmed": generator.random::<bool>() }),
        _ => json!({ "dueAt": format!("2026-11-0{number}T23:59:00Z") }),
    };
    edit["editId"] = json!(Uuid::from_u128(generator.random()));
    // Few distinct times, so that ties occur.
    edit["updatedAt"] = json!(format!(
        "2026-10-19T11:0{}:00Z",
        generator.random_range(0..4)
    ));
    edit
}

#[tokio::test]
async fn any_order_of_two_members_edits_ends_in_the_same_state() {
    let plan = Fixture::start().await;
    let partner = plan
        .app
        .add_member(&plan.owner, "alex@example.com", Role::Adult)
        .await;
    let members = [&plan.owner, &partner];
    for seed in 0..8 {
        let mut generator = StdRng::seed_from_u64(seed);
        let mut edits: Vec<(usize, Value)> = (0..10)
            .map(|index| (index % 2, generate_edit(&mut generator)))
            .collect();
        edits.extend_from_within(..2);
        let mut final_states = Vec::new();
        for _ in 0..3 {
            edits.shuffle(&mut generator);
            let mut item = plan.owner.add_item(json!({})).await;
            for (member_index, edit) in &edits {
                item = members[*member_index]
                    .edit_item(&item, edit.clone())
                    .await
                    .expect_success();
            }
            final_states.push(
                ["title", "notes", "dueAt", "state", "doneBy", "isDeleted"]
                    .map(|field| item[field].clone()),
            );
        }
        assert_eq!(
            final_states,
            vec![final_states[0].clone(); 3],
            "seed {seed}"
        );
    }
}
