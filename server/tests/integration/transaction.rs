//! A request is cancelled when its client disconnects, which can be at any await of a transaction.

use std::future::poll_fn;
use std::pin::pin;
use std::task::Poll;

use bookbag_server::database::{build_statement, connect};
use sea_orm::{ConnectionTrait, DatabaseConnection, TransactionTrait};

use crate::support::TestApp;

async fn run_transaction(database: &DatabaseConnection) {
    let transaction = database.begin().await.unwrap();
    transaction
        .execute_raw(build_statement("SELECT pg_current_xact_id()", []))
        .await
        .unwrap();
    transaction.commit().await.unwrap();
}

/// Drops `future` when it has been pending `pending_limit` times. Returns whether it completed first.
async fn poll_until_cancelled(future: impl Future, pending_limit: usize) -> bool {
    let mut future = pin!(future);
    let mut pending_count = 0;
    poll_fn(|context| {
        if future.as_mut().poll(context).is_ready() {
            return Poll::Ready(true);
        }
        pending_count += 1;
        if pending_count == pending_limit {
            Poll::Ready(false)
        } else {
            Poll::Pending
        }
    })
    .await
}

/// Two statements share a transaction id only inside an open transaction.
async fn is_in_transaction(database: &DatabaseConnection) -> bool {
    let get_transaction_id = async || -> String {
        let statement = build_statement("SELECT pg_current_xact_id()::text", []);
        let row = database.query_one_raw(statement).await.unwrap().unwrap();
        row.try_get_by_index(0).unwrap()
    };
    get_transaction_id().await == get_transaction_id().await
}

#[tokio::test]
async fn cancelled_transaction_is_closed_before_its_connection_is_reused() {
    let app = TestApp::start().await;
    let database = connect(&app.state.config.database_url, 1).await.unwrap();
    for pending_limit in 1.. {
        let is_complete = poll_until_cancelled(run_transaction(&database), pending_limit).await;

        assert!(
            !is_in_transaction(&database).await,
            "open after cancellation at await {pending_limit}"
        );
        if is_complete {
            break;
        }
    }
}
