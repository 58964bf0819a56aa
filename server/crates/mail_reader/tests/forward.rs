//! The forward stripper, on the layouts that mail clients write.

use bookbag_mail_reader::strip_forward_headers;
use chrono::NaiveDate;

const LETTER: &str = "Dear families,\n\nThe trip is on Friday 13 November.";

fn assert_headers_are_stripped(headers: &str) {
    let forwarded = strip_forward_headers(&format!("{headers}\n\n{LETTER}\n"));

    assert_eq!(forwarded.text, LETTER);
    assert_eq!(
        forwarded.original_sender.as_deref(),
        Some("Oakfield <office@oakfield.example>")
    );
    assert_eq!(
        forwarded.original_date,
        NaiveDate::from_ymd_opt(2026, 10, 16)
    );
}

macro_rules! header_tests {
    ($($name:ident: $headers:expr,)*) => {
        $(#[test] fn $name() { assert_headers_are_stripped($headers); })*
    };
}

header_tests! {
    strips_gmail_with_a_wrapped_recipient: "---------- Forwarded message ---------\nFrom: Oakfield <office@oakfield.example>\nDate: Fri, Oct 16, 2026 at 3:42\u{202f}PM\nSubject: Trip\nTo: Sam <sam@example.com>, Juniors <\njuniors@oakfield.example>",
    strips_a_wrapped_sender: "---------- Forwarded message ---------\nFrom: Oakfield <\noffice@oakfield.example>\nDate: Fri, 16 Oct 2026, 15:42\nSubject: Trip",
    strips_a_wrapped_subject: "From: Oakfield <office@oakfield.example>\nSent: 16 October 2026 15:42\nSubject: Important information about the forthcoming visit to the science\nmuseum",
    strips_quoted_apple_mail: "Sent from my iPhone\n\nBegin forwarded message:\n\n> From: Oakfield <office@oakfield.example>\n> Date: 16 October 2026 at 15:42:10 BST\n> To: sam@example.com\n> Subject: Trip\n>",
    strips_outlook_desktop: "From: Oakfield [mailto:office@oakfield.example]\nSent: 16 October 2026 15:42\nTo: Sam\nSubject: Trip\nImportance: High",
    strips_outlook_mobile: "Get Outlook for iOS<https://links.example/o0ukef>\n________________________________\nFrom: Oakfield <office@oakfield.example<mailto:office@oakfield.example>>\nSent: Friday, October 16, 2026 3:42:10 PM\nSubject: Trip",
    strips_windows_mail: "Sent from Mail<https://links.example/?LinkId=550986> for Windows\n\nFrom: Oakfield<mailto:office@oakfield.example>\nSent: 16 October 2026 15:42\nTo: Sam<mailto:sam@example.com>\nSubject: Trip",
    strips_starred_labels: "*From:* Oakfield <office@oakfield.example>\n*Sent:* 16 October 2026 15:42\n*To:* Sam\n**Subject:** Trip",
    strips_double_spaced_headers: "From: Oakfield <office@oakfield.example>\n\nSent: 16 October 2026 15:42\n\nTo: Sam\n\nSubject: Trip",
    strips_values_on_their_own_lines: "-------- Forwarded Message --------\nFrom:\nOakfield <office@oakfield.example>\nDate:\n2026-10-16 15:42\nTo:\nsam@example.com\nSubject: Trip",
    strips_proton: "Sent with [Proton Mail](https://proton.example/mail/home) secure email.\n\n------- Forwarded Message -------\nFrom: Oakfield <office@oakfield.example>\nDate: On Friday, October 16th, 2026 at 3:42 PM\nSubject: Trip\nTo: sam@example.com <sam@example.com>",
    strips_bt: "------ Original Message ------\nFrom: \"Oakfield\" <office@oakfield.example>\nTo: sam@example.com\nSent: Friday, 16 Oct, 26 At 15:42\nSubject: Trip",
    strips_aol: "Sent from the all new AOL app for iOS\n\n-----Original Message-----\nFrom: Oakfield <office@oakfield.example>\nTo: sam@example.com\nSent: Fri, Oct 16, 2026 3:42 pm\nSubject: Trip",
    strips_yahoo_on_one_line: "  ----- Forwarded message ----- From: Oakfield <office@oakfield.example>To: Sam <sam@example.com>Sent: Friday, 16 October 2026 at 15:42:10 BST",
    strips_run_together_headers_that_were_wrapped: "-------- Original message --------From: Oakfield\n<office@oakfield.example> Date: 16/10/2026 15.42 (GMT+00:00) To:\nsam@example.com Subject:",
    strips_a_long_recipient_list: "Forwarded message\nFrom: Oakfield <office@oakfield.example>\nDate: 16 Oct 2026 15:42\nTo: Sam <sam@example.com>, Year\nThree <y3@oakfield.example>, Jo\nBloggs <jo@example.com>\n\tal@example.com\nList-Id: parents",
    strips_zoho: "============ Forwarded message ============\nFrom : Oakfield <office@oakfield.example>\nDate : Fri, 16 Oct 2026 15:42:10 +0100\nSubject : Trip\n============ Forwarded message ============",
    strips_french: "Début du message transféré :\n\nDe\u{a0}: Oakfield <office@oakfield.example>\nDate\u{a0}: ven. 16 oct. 2026 à 15:42\nÀ\u{a0}: sam@example.com\nObjet\u{a0}: Trip",
    strips_german: "Von: Oakfield <office@oakfield.example>\nGesendet: Freitag, 16. Oktober 2026 15:42\nAn: Sam\nBetreff: Trip",
    strips_polish: "---------- Forwarded message ---------\nOd: Oakfield <office@oakfield.example>\nDate: pt., 16 paź 2026 o 15:42\nSubject: Trip",
    strips_welsh: "Oddi wrth: Oakfield <office@oakfield.example>\nAnfonwyd: Dydd Gwener, 16 Hydref 2026 15:42\nAt: Sam\nPwnc: Trip",
    strips_a_month_first_numeric_date: "-------- Original message --------\nFrom: Oakfield <office@oakfield.example>\nDate: 10/16/26 3:42 PM (GMT+00:00)\nSubject: Trip",
    strips_a_wrapped_attribution: "On Fri, 16 Oct 2026 at 15:42, Oakfield <\noffice@oakfield.example> wrote:",
    takes_the_origin_of_a_nested_forward: "---------- Forwarded message ---------\nFrom: Jo <jo@example.com>\nDate: Sun, 18 Oct 2026 at 09:00\nSubject: Fwd: Trip\n\nBegin forwarded message:\n\n>> From: Oakfield <office@oakfield.example>\n>> Date: 16 October 2026 at 15:42:10 BST\n>> Subject: Trip",
}

const HEADERS: &str = "---------- Forwarded message ---------\nFrom: Oakfield <office@oakfield.example>\nDate: Fri, 16 Oct 2026 at 15:42\nSubject: Trip\nTo: <sam@example.com>";

#[test]
fn keeps_the_note_above_the_forward() {
    let forwarded = strip_forward_headers(&format!("Pay by Friday\n\n{HEADERS}\n\n{LETTER}"));

    assert_eq!(forwarded.text, format!("Pay by Friday\n\n{LETTER}"));
}

#[test]
fn keeps_the_letters_own_header_like_lines() {
    let letter = "Date: Tuesday 1 December 2026\nFrom: the main gate\nTo: Harrowmere Castle";

    for separator in ["\n", "\n\n"] {
        let forwarded = strip_forward_headers(&format!("{HEADERS}{separator}{letter}"));
        assert_eq!(forwarded.text, letter);
    }
}

#[test]
fn keeps_a_letter_that_directly_follows_the_headers() {
    let forwarded = strip_forward_headers(&format!("{HEADERS}\n{LETTER}"));

    assert_eq!(forwarded.text, LETTER);
}

#[test]
fn keeps_a_letter_that_shares_a_line_with_the_headers() {
    let forwarded = strip_forward_headers(
        "Sent from my Galaxy-------- Original message --------From: Oakfield <office@oakfield.example> Date: 16/10/2026  15:42  (GMT+00:00) To: sam@example.com Subject: Panto Please pay £9.",
    );

    assert_eq!(forwarded.text, "Panto Please pay £9.");
}

#[test]
fn keeps_a_sentence_that_starts_like_a_signature() {
    let letter = "Sent from the school office\nGet phone numbers to us by 3 March";

    assert_eq!(strip_forward_headers(letter).text, letter);
}

#[test]
fn ignores_the_origin_of_an_older_message_quoted_by_the_letter() {
    let forwarded = strip_forward_headers(&format!(
        "{HEADERS}\n\n{LETTER}\n\nOn 1 Oct 2026, at 09:00, Sam <sam@example.com> wrote:\n> When?"
    ));

    assert_eq!(forwarded.original_subject.as_deref(), Some("Trip"));
}

#[test]
fn keeps_a_memo_heading_that_holds_the_events_date() {
    for letter in [
        "From: office@oakfield.example\nDate: Tuesday 1 December\nSubject: Castle trip",
        "From: Mrs Pennock\nDate: Tuesday 1 December 2026, 8:45\nSubject: Castle trip",
    ] {
        assert_eq!(strip_forward_headers(letter).text, letter);
    }
}
