//! Seeded property tests of the forward stripper and the MIME reader.

use bookbag_mail_reader::{read_docx, read_mail, strip_forward_headers};
use proptest::prelude::*;
use proptest::sample::{select, subsequence};
use proptest::test_runner::RngSeed;

const MARKERS: &[&str] = &[
    "",
    "---------- Forwarded message ---------",
    "Begin forwarded message:",
    "________________________________",
    "-----Original Message-----",
];
const REQUIRED_HEADERS: &[&str] = &[
    "From: Oakfield <office@oakfield.example>",
    "Date: 16 October 2026 at 15:42",
    "Subject: Trip",
];
const OPTIONAL_HEADERS: &[&str] = &[
    "To: Sam <sam@example.com>, Jo <\njo@example.com>",
    "Cc: head@oakfield.example",
    "Importance: High",
];
const FRAGMENTS: &[&str] = &[
    "\n",
    "\r\n",
    "\r\n\r\n",
    "> ",
    " ",
    "é",
    "£",
    "—",
    "*",
    "<",
    ">",
    "@",
    ":",
    "\0",
    "From:",
    "To:",
    "Date:",
    "Subject:",
    "a@b.example",
    "16/10/26 15:42",
    "On ",
    " wrote:",
    "-- Forwarded message --",
    "Content-Type: multipart/mixed; boundary=b\r\n",
    "Content-Type: text/html\r\n",
    "Content-Type: message/rfc822\r\n",
    "Content-Type: image/png\r\n",
    "Content-Transfer-Encoding: base64\r\n",
    "\r\n--b\r\n",
    "\r\n--b--",
    "<table>",
    "</table>",
    "<td>",
    "<tr>",
];

fn generate_headers() -> impl Strategy<Value = String> {
    let fields = subsequence(OPTIONAL_HEADERS, 0..=OPTIONAL_HEADERS.len())
        .prop_map(|optional| [REQUIRED_HEADERS, &optional].concat())
        .prop_shuffle();
    (select(MARKERS), fields)
        .prop_map(|(marker, fields)| format!("{marker}\n{}", fields.join("\n")))
}

fn generate_fragments() -> impl Strategy<Value = String> {
    prop::collection::vec(select(FRAGMENTS), 0..40).prop_map(|fragments| fragments.concat())
}

proptest! {
    #![proptest_config(ProptestConfig { cases: 2000, rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..ProptestConfig::default() })]

    #[test]
    fn any_chain_of_forwards_leaves_exactly_the_letter(
        letter in "[A-Z][a-z]{3,9}( [a-z0-9£]{1,9}){2,9}(\n\n?[A-Z][a-z]{4,9}( [a-z0-9£]{1,9}){2,9}){0,4}",
        forwards in prop::collection::vec((generate_headers(), select(&["", "> ", ">"][..]), select(&["\n", "\r\n"][..])), 1..4),
    ) {
        let text = forwards.iter().fold(letter.clone(), |text, (headers, quote, line_ending)| {
            format!("{headers}\n\n{text}").lines().map(|line| format!("{quote}{line}{line_ending}")).collect()
        });

        prop_assert_eq!(strip_forward_headers(&text).text, letter);
    }

    #[test]
    fn a_paragraph_after_arbitrary_text_survives(text in generate_fragments()) {
        let forwarded = strip_forward_headers(&format!("{text}\n\nThe trip is on Friday."));

        prop_assert!(forwarded.text.ends_with("The trip is on Friday."));
    }

    #[test]
    fn an_arbitrary_message_gives_text_without_nul(message in generate_fragments()) {
        prop_assert!(!read_mail(message.as_bytes()).unwrap().letter.text.contains('\0'));
    }

    #[test]
    fn arbitrary_bytes_are_not_a_docx(content in prop::collection::vec(any::<u8>(), 0..200)) {
        prop_assert!(read_docx(&content).is_err());
    }
}
