//! Asks a question, and reads the caller's earlier ones.

use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::view::{Question, build_questions};
use super::{answer, history};
use crate::auth::{CurrentMember, WritableMember};
use crate::error::ApiResult;
use crate::http::ApiRouter;
use crate::http::extract::Json;
use crate::input::{clean_line, define_text_type};
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(ask_question))
        .routes(routes!(list_questions))
}

define_text_type!(QuestionText, clean_line, 1..=500);

#[derive(Deserialize, ToSchema)]
struct NewQuestion {
    text: QuestionText,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct QuestionHistory {
    questions: Vec<Question>,
    remaining_today: u64,
}

/// Answers from the household's own updates, with citations. A member may ask 30 times a day.
#[utoipa::path(post, path = "/ask", request_body = NewQuestion, responses((status = OK, body = Question)))]
async fn ask_question(
    State(app): State<AppState>,
    WritableMember(caller): WritableMember,
    Json(input): Json<NewQuestion>,
) -> ApiResult<Json<Question>> {
    Ok(Json(
        answer::ask_question(&app, &caller, input.text.0).await?,
    ))
}

/// The caller's latest 50 questions, oldest first.
#[utoipa::path(get, path = "/questions", responses((status = OK, body = QuestionHistory)))]
async fn list_questions(
    State(app): State<AppState>,
    caller: CurrentMember,
) -> ApiResult<Json<QuestionHistory>> {
    let questions = history::list_questions(&app.database, caller.member.id).await?;
    Ok(Json(QuestionHistory {
        questions: build_questions(&app.database, questions).await?,
        remaining_today: history::count_remaining(&app.database, &caller, app.now()).await?,
    }))
}
