//! Creates a household with its owner, schools and children, and starts its trial.

use rand::seq::IndexedRandom;
use sea_orm::{ActiveModelTrait, DatabaseTransaction, DbErr, Set, TransactionTrait};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::child::{ChildDetails, MAX_CHILD_COUNT};
use super::member::{DisplayName, insert_member};
use super::school::{MAX_SCHOOL_COUNT, SchoolInput, insert_school};
use crate::auth::CurrentMember;
use crate::billing::TRIAL_PERIOD;
use crate::database::upsert_rows;
use crate::entity::child;
use crate::entity::household::{self, Region};
use crate::entity::member::Role;
use crate::error::{ApiError, ApiResult};
use crate::input::{clean_line, define_text_type};
use crate::state::App;

const ALIAS_LENGTH: usize = 8;
/// No vowels, so that an alias spells no word, and no characters that look alike.
const ALIAS_ALPHABET: &[u8] = b"bcdfghjkmnpqrstvwxz23456789";

define_text_type!(HouseholdName, clean_line, 1..=60);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewHousehold {
    name: HouseholdName,
    display_name: DisplayName,
    schools: Vec<SchoolInput>,
    children: Vec<NewChild>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewChild {
    #[serde(flatten)]
    details: ChildDetails,
    /// The child's school, as an index into `schools`.
    school_index: usize,
}

pub async fn set_up_household(
    app: &App,
    user_id: Uuid,
    input: NewHousehold,
) -> ApiResult<CurrentMember> {
    check_count("schools", input.schools.len(), MAX_SCHOOL_COUNT)?;
    check_count("children", input.children.len(), MAX_CHILD_COUNT)?;
    let transaction = app.database.begin().await?;
    let household = insert_household(app, &transaction, input.name).await?;
    let member = insert_member(
        app,
        &transaction,
        household.id,
        user_id,
        input.display_name,
        Role::Owner,
    )
    .await?;

    let mut school_ids = Vec::new();
    for school in input.schools {
        school_ids.push(
            insert_school(&transaction, &household, school, app.now())
                .await?
                .id,
        );
    }
    let mut children = Vec::new();
    for child in input.children {
        let index = child.school_index;
        let &school_id = school_ids.get(index).ok_or_else(|| {
            ApiError::invalid_input(format!("schoolIndex {index} is not an index into schools"))
        })?;
        children.push(child.details.into_model(&household, school_id, app.now()));
    }
    upsert_rows::<child::Entity>(&transaction, &children).await?;
    transaction.commit().await?;
    Ok(CurrentMember { member, household })
}

pub fn check_count(field_name: &str, count: usize, max_count: usize) -> ApiResult<()> {
    if (1..=max_count).contains(&count) {
        return Ok(());
    }
    Err(ApiError::invalid_input(format!(
        "{field_name}: expected 1 to {max_count} entries, found {count}"
    )))
}

async fn insert_household(
    app: &App,
    transaction: &DatabaseTransaction,
    name: HouseholdName,
) -> Result<household::Model, DbErr> {
    let now = app.now();
    let household = household::ActiveModel {
        id: Set(Uuid::now_v7()),
        name: Set(name.0),
        inbound_alias: Set(generate_code(ALIAS_ALPHABET, ALIAS_LENGTH)),
        time_zone: Set(chrono_tz::Europe::London.name().to_owned()),
        region: Set(Region::EnglandAndWales),
        trial_ends_at: Set(now + TRIAL_PERIOD),
        created_at: Set(now),
        ..Default::default()
    };
    household.insert(transaction).await
}

pub fn generate_code(alphabet: &[u8], length: usize) -> String {
    let mut generator = rand::rng();
    (0..length)
        .filter_map(|_| alphabet.choose(&mut generator))
        .map(|&byte| char::from(byte))
        .collect()
}
