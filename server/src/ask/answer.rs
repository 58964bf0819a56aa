//! Answers one question: the built-in answerer first, then the operator's language model, if any.

use std::sync::Arc;

use anyhow::Context;
use bookbag_answerer::answer_question;
use tokio::task::spawn_blocking;

use super::history::{check_daily_limit, store_question};
use super::knowledge::load_knowledge;
use super::language_model::answer_with_model;
use super::view::{Question, build_questions};
use crate::auth::CurrentMember;
use crate::error::ApiResult;
use crate::state::App;

pub async fn ask_question(app: &App, caller: &CurrentMember, text: String) -> ApiResult<Question> {
    let now = app.now();
    // Refuses before any work is done. `store_question` makes the check that counts.
    check_daily_limit(&app.database, caller, now).await?;

    let knowledge = Arc::new(load_knowledge(&app.database, &caller.household, &text, now).await?);
    let task = spawn_blocking({
        let (text, knowledge) = (text.clone(), knowledge.clone());
        move || answer_question(&text, &knowledge)
    });
    let mut answer = task.await.context("the answerer panicked")?;
    if !answer.is_found() {
        answer = answer_with_model(app, caller.member.id, &text, &knowledge)
            .await
            .unwrap_or(answer);
    }

    let question = store_question(app, caller, text, answer, &knowledge, now).await?;
    Ok(build_questions(&app.database, vec![question])
        .await?
        .remove(0))
}
