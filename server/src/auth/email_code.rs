//! One-time codes that prove control of an email address.

use chrono::TimeDelta;
use rand::Rng;
use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{
    ColumnTrait, Condition, EntityTrait, IntoActiveModel, QueryFilter, TransactionTrait,
};
use uuid::Uuid;

use crate::entity::email_code::{Column, Entity, Model};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::client_address::ClientAddress;
use crate::input::EmailAddress;
use crate::job::{Job, enqueue_job};
use crate::mailer::OutboundMail;
use crate::rate_limit::RateLimit;
use crate::state::App;

const LIFETIME_MINUTES: i64 = 10;
const MAX_ATTEMPT_COUNT: i32 = 5;
const CODES_PER_ADDRESS: RateLimit = RateLimit::per_hour("codes_per_address", 5);
/// Generous, because a mobile network puts many phones behind one address.
const CODES_PER_CLIENT: RateLimit = RateLimit::per_hour("codes_per_client", 60);

#[derive(Clone, Copy)]
pub enum CodePurpose {
    SignIn,
    AddAddress { user_id: Uuid },
}

impl CodePurpose {
    fn get_user_id(self) -> Option<Uuid> {
        match self {
            Self::SignIn => None,
            Self::AddAddress { user_id } => Some(user_id),
        }
    }
}

/// Replaces any earlier code for the same address and purpose, and queues its mail.
pub async fn request_code(
    app: &App,
    email: &EmailAddress,
    purpose: CodePurpose,
    client: &ClientAddress,
) -> ApiResult<()> {
    CODES_PER_CLIENT.count_request(app, &client.0).await?;
    CODES_PER_ADDRESS.count_request(app, &email.0).await?;
    let code_id = Uuid::now_v7();
    let row = Model {
        id: code_id,
        email: email.0.clone(),
        user_id: purpose.get_user_id(),
        code_hash: None,
        attempt_count: 0,
        expires_at: app.now() + TimeDelta::minutes(LIFETIME_MINUTES),
    };
    let transaction = app.database.begin().await?;
    Entity::delete_many()
        .filter(match_codes(email, purpose))
        .exec(&transaction)
        .await?;
    Entity::insert(row.into_active_model())
        .exec_without_returning(&transaction)
        .await?;
    enqueue_job(&transaction, Job::SendEmailCode { code_id }).await?;
    Ok(transaction.commit().await?)
}

/// The job generates the code, so that it is never stored in clear, not even in the queue.
pub async fn send_code(app: &App, code_id: Uuid) -> anyhow::Result<()> {
    let code = format!("{:06}", rand::rng().random_range(0..1_000_000));
    let updated_rows = Entity::update_many()
        .col_expr(
            Column::CodeHash,
            Expr::value(hash_code(app, code_id, &code)),
        )
        .filter(Column::Id.eq(code_id))
        .filter(Column::ExpiresAt.gt(app.now()))
        .exec_with_returning(&app.database)
        .await?;
    let Some(row) = updated_rows.into_iter().next() else {
        return Ok(());
    };
    let action = if row.user_id.is_some() {
        "forward letters from this address"
    } else {
        "sign in"
    };
    let mail = OutboundMail {
        to: row.email,
        subject: format!("{code} is your Bookbag code"),
        body: format!(
            "Your Bookbag code is {code}\n\n\
             Enter it in the app to {action}. It works for {LIFETIME_MINUTES} minutes.\n\n\
             If you didn't ask for it, you can ignore this email.\n"
        ),
    };
    app.services.mailer.send(mail).await
}

/// Counts an attempt, and consumes the code if `code` is right. Spaces and dashes in it are ignored.
pub async fn consume_code(
    app: &App,
    email: &EmailAddress,
    purpose: CodePurpose,
    code: &str,
) -> ApiResult<()> {
    let digits: String = code.chars().filter(char::is_ascii_digit).collect();
    let live_rows = Entity::update_many()
        .col_expr(Column::AttemptCount, Expr::col(Column::AttemptCount).add(1))
        .filter(match_codes(email, purpose))
        .filter(Column::AttemptCount.lt(MAX_ATTEMPT_COUNT))
        .filter(Column::ExpiresAt.gt(app.now()))
        .exec_with_returning(&app.database)
        .await?;
    let matching_row = live_rows
        .iter()
        .find(|row| row.code_hash == Some(hash_code(app, row.id, &digits)));
    if let Some(row) = matching_row
        && Entity::delete_by_id(row.id)
            .exec(&app.database)
            .await?
            .rows_affected
            == 1
    {
        return Ok(());
    }
    Err(ApiError::new(
        ErrorCode::InvalidCode,
        "code is wrong, used or expired",
    ))
}

fn match_codes(email: &EmailAddress, purpose: CodePurpose) -> Condition {
    Condition::all()
        .add(Column::Email.eq(&email.0))
        .add(match purpose.get_user_id() {
            Some(user_id) => Column::UserId.eq(user_id),
            None => Column::UserId.is_null(),
        })
}

fn hash_code(app: &App, code_id: Uuid, code: &str) -> Vec<u8> {
    app.config
        .secret_key
        .compute_hash("email_code", &format!("{code_id}:{code}"))
}
