//! The HTTP router, its middleware and the OpenAPI document.

pub mod client_address;
pub mod extract;
mod health;
mod openapi;
pub mod request_log;

use axum::extract::DefaultBodyLimit;
use axum::response::IntoResponse;
use axum::{Router, middleware};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::cors::{AllowHeaders, AllowMethods, CorsLayer};
use utoipa_axum::router::OpenApiRouter;

pub use self::openapi::build_openapi;
use crate::error::{ApiError, ErrorCode};
use crate::state::AppState;

const MAX_JSON_BODY_BYTES: usize = 64 * 1024;

pub type ApiRouter = OpenApiRouter<AppState>;

fn build_api_router() -> ApiRouter {
    ApiRouter::new()
        .merge(health::build_router())
        .merge(crate::account::build_router())
        .merge(crate::ask::build_router())
        .merge(crate::auth::build_router())
        .merge(crate::billing::build_router())
        .merge(crate::feed::build_router())
        .merge(crate::household::build_router())
        .merge(crate::live_update::build_router())
        .merge(crate::plan::build_router())
        .merge(crate::source::build_router())
        .merge(crate::reminder::build_router())
}

pub fn build_router(app: AppState) -> Router {
    let cors = CorsLayer::new()
        .allow_origin(app.config.cors_origins.clone())
        .allow_methods(AllowMethods::mirror_request())
        .allow_headers(AllowHeaders::mirror_request());
    Router::from(build_api_router())
        .fallback(async || ApiError::not_found("route"))
        .method_not_allowed_fallback(async || {
            ApiError::new(ErrorCode::MethodNotAllowed, "method not allowed")
        })
        .layer(DefaultBodyLimit::max(MAX_JSON_BODY_BYTES))
        .layer(CatchPanicLayer::custom(|_| {
            ApiError::from(anyhow::anyhow!("handler panicked")).into_response()
        }))
        .layer(middleware::from_fn(request_log::log_request))
        .layer(cors)
        .with_state(app)
}
