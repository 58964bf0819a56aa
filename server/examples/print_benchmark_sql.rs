//! Prints, as one JSON line, the server's own statements that the benchmark gives to pgbench.

use bookbag_server::auth::MEMBER_SQL;
use bookbag_server::plan::listing::PLAN_SQL;
use bookbag_server::reminder::{CONCURRENT_BATCH_COUNT, MAX_PUSHES_PER_REQUEST, build_claim_sql};
use serde_json::json;

fn main() {
    let statements = json!({
        "memberSql": *MEMBER_SQL,
        "planSql": *PLAN_SQL,
        "claimSql": build_claim_sql(),
        "membersPerBatch": MAX_PUSHES_PER_REQUEST,
        "concurrentBatchCount": CONCURRENT_BATCH_COUNT,
    });
    println!("{statements}");
}
