//! Registers the push tokens of a user's phones.

use sea_orm::{ConnectionTrait, DbErr};
use serde::Deserialize;
use utoipa::ToSchema;

use crate::auth::CurrentUser;
use crate::database::{build_statement, upsert_rows};
use crate::entity::device::{self, Platform};
use crate::input::check_length;
use crate::state::App;

const MAX_TOKEN_LENGTH: usize = 1_024;
const MAX_DEVICES_PER_USER: i64 = 10;

#[derive(Deserialize, ToSchema)]
pub struct DeviceRegistration {
    token: PushToken,
    platform: Platform,
}

/// An APNs device token or an FCM registration token.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(min_length = 1, max_length = 1024)]
pub struct PushToken(String);

impl TryFrom<String> for PushToken {
    type Error = String;

    /// The gateway puts an APNs token in a URL path, so a token holds no URL syntax.
    fn try_from(text: String) -> Result<Self, String> {
        if !text
            .chars()
            .all(|character| character.is_ascii_alphanumeric() || "-_:.[]".contains(character))
        {
            return Err("expected ASCII letters, digits and the characters -_:.[]".to_owned());
        }
        check_length(text, 1..=MAX_TOKEN_LENGTH).map(Self)
    }
}

/// A token belongs to whoever registered it last. A user's oldest tokens give way to new ones.
pub async fn store_device(
    app: &App,
    user: &CurrentUser,
    registration: DeviceRegistration,
) -> Result<(), DbErr> {
    let device = device::Model {
        token: registration.token.0,
        platform: registration.platform,
        user_id: user.user_id,
        session_id: user.session_id,
        registered_at: app.now(),
    };
    upsert_rows::<device::Entity>(&app.database, &[device]).await?;
    let statement = build_statement(
        "DELETE FROM device WHERE token IN (
             SELECT token FROM device WHERE user_id = $1 ORDER BY registered_at DESC OFFSET $2)",
        [user.user_id.into(), MAX_DEVICES_PER_USER.into()],
    );
    app.database.execute_raw(statement).await?;
    Ok(())
}
