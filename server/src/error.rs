//! The one error type of the API. The app words each `code`; `message` is for developers.

use std::borrow::Cow;

use axum::Json;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use sea_orm::{DbErr, RuntimeErr, sqlx};
use serde::Serialize;
use utoipa::ToSchema;

use crate::http::request_log::get_request_id;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidCode,
    InvalidIdentityToken,
    InvalidInvite,
    InvalidTransaction,
    Unauthenticated,
    SubscriptionRequired,
    NoHousehold,
    OwnerRequired,
    NotFound,
    MethodNotAllowed,
    AlreadyMember,
    AlreadyInvited,
    MemberLimitReached,
    OwnershipTransferRequired,
    SchoolHasChildren,
    AddressInUse,
    PrimaryAddress,
    TransactionInUse,
    BillingUnavailable,
    PayloadTooLarge,
    UnsupportedFile,
    TextTooShort,
    InvalidInput,
    RateLimited,
    DailyLimitReached,
    InternalError,
    Unavailable,
}

impl ErrorCode {
    fn get_status(self) -> StatusCode {
        match self {
            Self::InvalidCode
            | Self::InvalidIdentityToken
            | Self::InvalidInvite
            | Self::InvalidTransaction => StatusCode::BAD_REQUEST,
            Self::Unauthenticated => StatusCode::UNAUTHORIZED,
            Self::SubscriptionRequired => StatusCode::PAYMENT_REQUIRED,
            Self::NoHousehold | Self::OwnerRequired => StatusCode::FORBIDDEN,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::AlreadyMember
            | Self::AlreadyInvited
            | Self::MemberLimitReached
            | Self::OwnershipTransferRequired
            | Self::SchoolHasChildren
            | Self::AddressInUse
            | Self::PrimaryAddress
            | Self::TransactionInUse => StatusCode::CONFLICT,
            Self::BillingUnavailable => StatusCode::SERVICE_UNAVAILABLE,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::UnsupportedFile => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            Self::InvalidInput | Self::TextTooShort => StatusCode::UNPROCESSABLE_ENTITY,
            Self::RateLimited | Self::DailyLimitReached => StatusCode::TOO_MANY_REQUESTS,
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            Self::Unavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}

#[derive(Debug, thiserror::Error)]
#[error("{code:?}: {message}")]
pub struct ApiError {
    pub code: ErrorCode,
    message: Cow<'static, str>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<Cow<'static, str>>) -> Self {
        Self {
            code,
            message: message.into(),
        }
    }

    /// Also the answer for another household's id.
    pub fn not_found(resource_name: &str) -> Self {
        Self::new(ErrorCode::NotFound, format!("{resource_name} not found"))
    }

    pub fn invalid_input(message: impl Into<Cow<'static, str>>) -> Self {
        Self::new(ErrorCode::InvalidInput, message)
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        tracing::error!(error = format!("{error:#}"), "operation failed");
        match error.downcast_ref::<DbErr>() {
            Some(error) if is_connection_error(error) => {
                Self::new(ErrorCode::Unavailable, "the database is unavailable")
            }
            _ => Self::new(ErrorCode::InternalError, "internal server error"),
        }
    }
}

impl From<DbErr> for ApiError {
    fn from(error: DbErr) -> Self {
        anyhow::Error::from(error).into()
    }
}

fn is_connection_error(error: &DbErr) -> bool {
    match error {
        DbErr::Conn(_) | DbErr::ConnectionAcquire(_) => true,
        DbErr::Query(RuntimeErr::SqlxError(error)) | DbErr::Exec(RuntimeErr::SqlxError(error)) => {
            matches!(**error, sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut)
        }
        _ => false,
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    code: ErrorCode,
    message: String,
    request_id: String,
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let body = ErrorBody {
            code: self.code,
            message: self.message.into_owned(),
            request_id: get_request_id(),
        };
        (self.code.get_status(), Json(body)).into_response()
    }
}
