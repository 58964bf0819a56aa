//! One test for each message of `tests/fixtures/mail`.

use std::path::Path;

use serde_json::Value;

use crate::support::mail_case::{evaluate_mail_case, load_mail_cases};
use crate::support::read_fixture;

async fn check_fixture(test_name: &str) {
    let file_name = format!("{}.eml", test_name.replace('_', "-"));
    let directory = Path::new(env!("CARGO_MANIFEST_DIR")).join("tests/fixtures/mail");
    let case = &load_mail_cases(&directory).unwrap()[&file_name];

    let result = evaluate_mail_case(case, &read_fixture(&format!("mail/{file_name}"))).await;

    assert_eq!(result["accepted"], case["accepted"]);
    let text = result["text"].as_str().unwrap();
    for expected in case["presentText"].as_array().unwrap() {
        assert!(
            text.contains(expected.as_str().unwrap()),
            "{expected} is not in {text:?}"
        );
    }
    for unexpected in case["absentText"].as_array().unwrap() {
        assert!(
            !text.contains(unexpected.as_str().unwrap()),
            "{unexpected} is in {text:?}"
        );
    }
    assert_eq!(
        format_items(&result["items"]),
        format_items(&case["expectedItems"])
    );
}

fn format_items(items: &Value) -> Vec<String> {
    let format_item =
        |item: &Value| format!("{} {} {}", item["type"], item["date"], item["startTime"]);
    let mut lines: Vec<String> = items.as_array().unwrap().iter().map(format_item).collect();
    lines.sort();
    lines
}

macro_rules! fixture_tests {
    ($($name:ident,)*) => {
        $(#[tokio::test] async fn $name() { check_fixture(stringify!($name)).await; })*
    };
}

fixture_tests! {
    apple_mail,
    auto_forward_gmail,
    auto_forward_icloud,
    auto_forward_outlook_redirect,
    docx_attachment,
    format_flowed,
    forward_as_attachment,
    gmail_forwarding_confirmation,
    gmail,
    header_like_letter_lines,
    html_only_table,
    ics_attachment,
    inline_logo,
    ios_mail,
    non_member,
    outlook_desktop,
    outlook_mobile,
    outlook_web,
    pdf_attachment,
    samsung_email,
    thunderbird,
}
